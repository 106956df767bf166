/** Components whose code loads on demand. */
import { useEffect, useState } from 'react';
import { Loading } from './EmptyState';
import { Failure } from './ErrorBoundary';

/**
 * Like React.lazy, but code that has arrived shows in the same frame (Suspense would hold it back
 * for 300 ms), and a failed load can be tried again. The result has `preload()`.
 * @param load `() => import('./File')`, whose default export is the component
 * @param placeholder what shows meanwhile
 */
export function lazyView(load, placeholder = <Loading />) {
  let loaded;
  const preload = async () => {
    loaded ??= await load();
    return loaded;
  };
  function LazyView(props) {
    const [state, setState] = useState({ module: loaded, failed: false });
    const { module, failed } = state;
    useEffect(() => {
      if (module || failed) return;
      preload().then(
        (arrived) => setState({ module: arrived }),
        () => setState({ failed: true }),
      );
    }, [module, failed]);
    if (module) return <module.default {...props} />;
    return failed ? <Failure onRetry={() => setState({ failed: false })} /> : placeholder;
  }
  return Object.assign(LazyView, { preload });
}

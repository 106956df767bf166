/** The user's private calendar feed. Its address is known only just after it is made. */
import { useEffect, useState } from 'react';
import { callServer, useServerAddress } from '@/hooks/account';
import { readDeviceZone } from '@/hooks/clock';
import { getText } from '@/locales';

const callFeed = (method, data) => callServer({ method, url: '/me/feed', data });

/**
 * `{loading, problem, active, url, reload, create, revoke}`. `problem` is why it could not be
 * loaded; `create` and `revoke` throw theirs.
 */
export function useCalendarFeed() {
  const { address } = useServerAddress();
  const [state, setState] = useState({ loading: true });

  useEffect(() => {
    if (!state.loading) return;
    callFeed('GET').then(
      ({ feed }) => setState({ active: Boolean(feed) }),
      (problem) => setState({ problem }),
    );
  }, [state.loading]);

  async function create() {
    const { language } = getText();
    const { url } = await callFeed('POST', { language, timezone: readDeviceZone() });
    // Behind a proxy that it was not told to trust, the server does not know its public address.
    setState({ active: true, url: address + new URL(url).pathname });
  }

  async function revoke() {
    await callFeed('DELETE');
    setState({ active: false });
  }

  return { ...state, reload: () => setState({ loading: true }), create, revoke };
}

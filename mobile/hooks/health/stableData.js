/** Keeps a costly drawing from being redone when its data is only a new copy. */
import { useMemo } from 'react';

/** The same plain data, under an identity that changes only when its content does. */
export function useStableData(data) {
  const content = JSON.stringify(data);
  return useMemo(() => JSON.parse(content), [content]);
}

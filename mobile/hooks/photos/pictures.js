/** A photo's picture, from this device or else from the server. */
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppState } from '@/hooks/records';
import { photoStore } from '@/store/photos';

const RETRY_MS = 20_000;

/**
 * `{address, isMissing}`; neither is set while it loads. A missing picture is asked for again when
 * it has been uploaded, when the network is back, and after a while.
 * @param isLarge the thumbnail is followed by the full size, and stays if that is out of reach
 */
export function usePicture({ id, bytes }, isLarge) {
  const isOffline = useAppState(({ trouble }) => trouble !== null);
  const [found, setFound] = useState({});
  useEffect(() => {
    let isWanted = true;
    let retry;
    async function load() {
      const addressOf = (size) => photoStore.address({ id, bytes }, size).catch(() => undefined);
      const show = (address) => isWanted && setFound({ id, address, isMissing: !address });
      const thumbnail = await addressOf('thumbnail');
      show(thumbnail);
      const picture = isLarge && isWanted && (await addressOf('picture'));
      if (picture) show(picture);
      const isDone = isLarge ? picture : thumbnail;
      if (!isDone && isWanted && bytes && !isOffline) retry = setTimeout(load, RETRY_MS);
    }
    load();
    return () => {
      isWanted = false;
      clearTimeout(retry);
    };
  }, [id, bytes, isLarge, isOffline]);
  return found.id === id ? found : {};
}

/** By photo id, the Problem with which the server turned a picture down. */
export const useRefusals = () => useStore(photoStore.state, ({ refusals }) => refusals);

export const retryUpload = (id) => photoStore.retry(id);

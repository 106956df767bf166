/** A photo's picture, from this device or else from the server. */
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppState } from '@/hooks/records';
import { photoStore } from '@/store/photos';

/**
 * `{address, isMissing}`; neither is set while it loads. A missing picture is asked for again when
 * it has been uploaded, or the network is back.
 * @param size 'picture' or 'thumbnail'
 */
export function usePicture({ id, bytes }, size) {
  const isOffline = useAppState(({ trouble }) => trouble !== null);
  const [found, setFound] = useState({});
  useEffect(() => {
    let isWanted = true;
    const show = (address) => isWanted && setFound({ id, address, isMissing: !address });
    photoStore.address({ id, bytes }, size).then(show, () => show(undefined));
    return () => (isWanted = false);
  }, [id, bytes, size, isOffline]);
  return found.id === id ? found : {};
}

/** By photo id, the Problem with which the server turned a picture down. */
export const useRefusals = () => useStore(photoStore.state, ({ refusals }) => refusals);

export const retryUpload = (id) => photoStore.retry(id);

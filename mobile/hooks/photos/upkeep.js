/** What photos need for as long as the app runs, whichever screen is showing. */
import { useEffect } from 'react';
import { whenIdle } from '@/hooks/idle';
import { useComplete } from '@/hooks/sync';
import { openPhotoFiles } from '@/services/photoFiles';
import { appStore } from '@/store';

/** Mounted once. It wipes a user's pictures with their other data, and starts the uploads. */
export function usePhotoUpkeep() {
  const complete = useComplete();
  useEffect(() => appStore.onWipe((scope) => openPhotoFiles(scope).wipe()), []);
  useEffect(() => {
    if (complete) whenIdle().then(startUploads).catch(console.error);
  }, [complete]);
}

const startUploads = async () => (await import('@/store/photos')).photoStore.sendAll();

/** The running app's photos, on this platform's files. Loading it starts the uploads. */
import { openPhotoFiles } from '@/services/photoFiles';
import { appStore } from '@/store';
import { createPhotoStore } from './createPhotoStore';

export const photoStore = createPhotoStore({ appStore, openFiles: openPhotoFiles });

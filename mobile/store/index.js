/** The one store of the running app, on this platform's services. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { request } from '@/services/api';
import { openCache } from '@/services/cache';
import { device } from '@/services/device';
import { whenIdle } from '@/services/idle';
import { newId } from '@/services/ids';
import { checkServerAddress, defaultServer } from '@/services/serverAddress';
import { createAppStore } from './createAppStore';

export const appStore = createAppStore({
  storage: AsyncStorage,
  openCache,
  newId,
  device,
  defaultServer,
  whenIdle,
  now: () => Date.now(),
  uptime: () => performance.now(),
  request: async (connection, options) =>
    request({ ...connection, server: checkServerAddress(connection.server).address }, options),
});

/** One full exchange with the server, also when the app was started in the background. */
export async function syncOnce() {
  await appStore.start();
  await appStore.syncOnce();
}

/** Starts the real store under Jest from a filled cache, as a phone that has no network. */
import { logId } from '@couple-wallet/core/records/ids';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { applyWrite } from '@couple-wallet/core/records/merge';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openCache } from '@/services/cache';
import { device } from '@/services/device';
import { newId } from '@/services/ids';
import { appStore } from '@/store';
import { saveCache } from '../cache';
import { Replica } from '../replica';
import { scopeOf } from '../workspace';

const SERVER = 'http://127.0.0.1:4300';

/** Back to a first start. */
export async function startSignedOut() {
  jest.spyOn(device, 'isActive').mockReturnValue(false);
  jest.spyOn(device, 'watch').mockImplementation(() => {});
  const { scope } = appStore.state.getState();
  await appStore.stop();
  if (scope) await openCache(scope).wipe();
  await AsyncStorage.clear();
  await appStore.start();
}

/**
 * @param me `{user, couple, partner}`
 * @param records lists by kind; each record needs only the fields that have no default
 */
export async function signInOffline({ me, records = {}, prediction = null }) {
  await startSignedOut();
  await appStore.stop();
  const replica = new Replica();
  for (const [kind, list] of Object.entries(records)) {
    for (const { id: given, userId = me.user.id, ...fields } of list) {
      const id = given ?? (kind === 'logs' ? logId(userId, fields.day) : newId());
      const write = { id, action: 'save', fields, updatedAt: '2020-01-01T00:00:00.000Z' };
      const origin = { userId, coupleId: me.couple?.id ?? null };
      replica.confirm(kind, id, {
        ...applyWrite(KINDS[kind], undefined, write, origin),
        revision: 1,
      });
    }
  }
  const session = { server: SERVER, token: 'token', me, clockOffset: 0 };
  const position = { cursor: 'cursor', whole: true, me, prediction };
  await saveCache(openCache(scopeOf(session)), () => ({ replica, position }), { afresh: true });
  await AsyncStorage.setItem('session', JSON.stringify(session));
  await appStore.start();
  await appStore.loadAll();
  await appStore.save([]);
}

/**
 * The record cache on phones. Ten years of records are more than AsyncStorage holds on Android.
 * `plugins/withoutBackups.cjs` keeps its file out of the phone's backups.
 */
import { openDatabaseAsync } from 'expo-sqlite';
import store from 'expo-sqlite/kv-store';
import { removeFileCopies } from './fileCopies';
import { openKeyValueCache } from './keyValueCache';

// The name that expo-sqlite/kv-store gives its file.
const DATABASE = 'ExpoSQLiteStorage';

// SQLite leaves the text of deleted rows in the file's free pages until it is rebuilt.
async function rebuildFile() {
  const database = await openDatabaseAsync(DATABASE);
  await database.execAsync('VACUUM');
}

let lastCall = Promise.resolve();

// The store writes on a new connection each time and sets no busy timeout, so a call that overlaps
// a write fails with "database is locked".
const oneAtATime =
  (call) =>
  (...args) => {
    const result = lastCall.then(() => call(...args));
    lastCall = result.catch(() => {});
    return result;
  };

/** The cache of one user on one server. Wiping it also removes the last export. */
export function openCache(scope) {
  const cache = openKeyValueCache(store, scope);
  async function wipe() {
    await cache.wipe();
    removeFileCopies();
    // It needs free space, and a full phone must still be able to sign out.
    await rebuildFile().catch(console.warn);
  }
  const calls = Object.entries({ ...cache, wipe });
  return Object.fromEntries(calls.map(([name, call]) => [name, oneAtATime(call)]));
}

/** The record cache in a browser, where a transaction also keeps two tabs from interleaving. */
import { openDB } from 'idb';

const STORE = 'cache';
let opening = null;

function database() {
  const forget = () => (opening = null);
  opening ??= openDB('couple-wallet', 1, {
    upgrade: (db) => db.createObjectStore(STORE),
    terminated: forget,
  });
  opening.catch(forget);
  return opening;
}

// Opening takes a round trip, which can pass while the rest of the script runs.
database();

const begin = async (mode) => (await database()).transaction(STORE, mode);

/** The cache of one user on one server, with the calls of `openKeyValueCache`. */
export function openCache(scope) {
  // An empty array sorts after every string, so this covers all of the scope's names.
  const everything = IDBKeyRange.bound([scope], [scope, []]);

  return {
    async read(names) {
      const { store } = await begin();
      const texts = await Promise.all(names.map((name) => store.get([scope, name])));
      return new Map(names.map((name, index) => [name, texts[index]]));
    },

    async readAll() {
      const { store } = await begin();
      const [keys, texts] = await Promise.all([
        store.getAllKeys(everything),
        store.getAll(everything),
      ]);
      return new Map(keys.map(([, name], index) => [name, texts[index]]));
    },

    async update(name, plan) {
      const { store, done } = await begin('readwrite');
      const [text, keys] = await Promise.all([
        store.get([scope, name]),
        store.getAllKeys(everything),
      ]);
      const { put, keep } = plan(text);
      await Promise.all([
        ...[...put].map(([putName, putText]) => store.put(putText, [scope, putName])),
        ...keys.filter(([, keptName]) => !keep.has(keptName)).map((key) => store.delete(key)),
        done,
      ]);
    },

    wipe: async () => (await database()).delete(STORE, everything),
  };
}

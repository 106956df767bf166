/** The cache's interface on any store with AsyncStorage's calls and an atomic `multiSet`. */

/** One user's cache: named texts that can be read, changed together, and wiped. */
export function openKeyValueCache(store, scope) {
  const prefix = `cache/${scope}/`;
  const toKey = (name) => prefix + name;
  const toName = (key) => key.slice(prefix.length);
  const allNames = async () =>
    (await store.getAllKeys()).filter((key) => key.startsWith(prefix)).map(toName);

  async function read(names) {
    const pairs = names.length > 0 ? await store.multiGet(names.map(toKey)) : [];
    return new Map(pairs.map(([key, text]) => [toName(key), text]));
  }

  async function removeAllBut(keep) {
    const others = (await allNames()).filter((name) => !keep.has(name));
    if (others.length > 0) await store.multiRemove(others.map(toKey));
  }

  return {
    read,
    readAll: async () => read(await allNames()),

    /** Gives one text to `plan`, which returns the texts to `put` and the names to `keep`. */
    async update(name, plan) {
      const { put, keep } = plan(await store.getItem(toKey(name)));
      await store.multiSet([...put].map(([putName, text]) => [toKey(putName), text]));
      await removeAllBut(keep);
    },

    wipe: () => removeAllBut(new Set()),
  };
}

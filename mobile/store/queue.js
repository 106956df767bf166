/**
 * The writes that the server has not yet answered, oldest first.
 * Each save is its own stored entry, so it is kept whole or not at all, and two tabs never collide.
 */

const FORMAT = 1;
const ORDER_DIGITS = 10;

/** The queue of one user on one server, in an AsyncStorage. */
export function createQueue(storage, scope) {
  const prefix = `queue/${scope}/`;
  const entries = new Map();
  const answered = new Set();
  let lastOrder = 0;
  let unsent = [];

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const isUnsent = (write) => !answered.has(write.key);

  function list() {
    unsent = [...entries.keys()]
      .sort()
      .flatMap((key) => entries.get(key))
      .filter(isUnsent);
  }

  function remember(key, writes) {
    entries.set(key, writes);
    lastOrder = Math.max(lastOrder, parseInt(key.slice(prefix.length), 10));
  }

  return {
    /** The unsent writes; the list is replaced, never changed. */
    writes: () => unsent,

    /** Takes in the entries on disk that are new here: after a start, or from another tab. */
    async load() {
      const keys = (await storedKeys()).filter((key) => !entries.has(key));
      if (keys.length === 0) return;
      for (const [key, json] of await storage.multiGet(keys)) {
        try {
          remember(key, [...JSON.parse(json).writes]);
        } catch {
          // An unreadable entry stays on disk, and must not hold up the others.
        }
      }
      list();
    },

    /** Resolves once the writes are on disk. */
    async add(writes) {
      lastOrder += 1;
      const key = `${prefix}${String(lastOrder).padStart(ORDER_DIGITS, '0')}-${writes[0].key}`;
      await storage.setItem(key, JSON.stringify({ format: FORMAT, writes }));
      remember(key, writes);
      list();
    },

    /** Notes the server's answer. The write stays on disk until it is swept. */
    markAnswered(write) {
      answered.add(write.key);
      unsent = unsent.filter(isUnsent);
    },

    /** A function that removes from disk the entries that are fully answered as of now. */
    prepareSweep() {
      const keys = [...entries.keys()].filter((key) => !entries.get(key).some(isUnsent));
      return async () => {
        if (keys.length === 0) return;
        await storage.multiRemove(keys);
        for (const key of keys) entries.delete(key);
      };
    },

    async wipe() {
      const keys = await storedKeys();
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}

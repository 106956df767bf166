/**
 * The changes that the server has not yet answered, oldest first.
 * Each save is its own stored entry, so it is kept whole or not at all, and two tabs never collide.
 *
 * A change is `{key, name, args, format, at, coupleId, seen, undoable}` as the server takes it, and:
 * - `own`: it is about the user's own records, not the couple's
 * - `since`: the earliest month of the cache that it touches
 * - `typed`, `erased`: the texts that it put into and took out of records, each `fingerprint/id`
 * - `clock`, `notBefore`: what its stamp is worked out from when it is sent; see serverClock.js
 */
import { FORMAT } from '@couple-wallet/core/records/format';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { contentOf } from '@couple-wallet/core/records/record';

const ORDER_DIGITS = 10;

/** Format 1 queued a record's fields, and the whole record in case the server had lost it. */
function changeForWrite({ key, kind, id, action, fields, updatedAt, isNew, coupleId, record }) {
  const isEdit = action === 'save' && !isNew && !KINDS[kind].erasedOnDelete;
  // It kept a note from showing in between by sending it with the log's latest audience.
  const audience = fields?.note && record?.notePrivate && { notePrivate: true };
  const typed = action === 'save' && { fields: { ...fields, ...audience } };
  const args = { kind, id, ...typed, ...(isEdit && { opened: contentOf(record) }) };
  const own = KINDS[kind].owner === 'user';
  return { key, name: action, args, format: FORMAT, at: updatedAt, coupleId, own, since: '' };
}

function changesIn(json) {
  const entry = JSON.parse(json);
  return entry.format === 1 ? entry.writes.map(changeForWrite) : [...entry.changes];
}

/** The queue of one user on one server, in an AsyncStorage. */
export function createQueue(storage, scope) {
  const prefix = `queue/${scope}/`;
  const entries = new Map();
  const answered = new Set();
  let lastOrder = 0;
  let unsent = [];

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const isUnsent = (change) => !answered.has(change.key);

  function list() {
    unsent = [...entries.keys()]
      .sort()
      .flatMap((key) => entries.get(key))
      .filter(isUnsent);
  }

  function remember(key, changes) {
    entries.set(key, changes);
    lastOrder = Math.max(lastOrder, parseInt(key.slice(prefix.length), 10));
  }

  return {
    /** The unsent changes; the list is replaced, never changed. */
    changes: () => unsent,

    /** Takes in the entries on disk that are new here: after a start, or from another tab. */
    async load() {
      const keys = (await storedKeys()).filter((key) => !entries.has(key));
      if (keys.length === 0) return;
      for (const [key, json] of await storage.multiGet(keys)) {
        try {
          remember(key, changesIn(json));
        } catch {
          // An unreadable entry stays on disk, and must not hold up the others.
        }
      }
      list();
    },

    /** Resolves once the changes are on disk. */
    async add(changes) {
      lastOrder += 1;
      const key = `${prefix}${String(lastOrder).padStart(ORDER_DIGITS, '0')}-${changes[0].key}`;
      await storage.setItem(key, JSON.stringify({ format: FORMAT, changes }));
      remember(key, changes);
      list();
    },

    /** Notes the server's answers. The changes stay on disk until they are swept. */
    markAnswered(keys) {
      for (const key of keys) answered.add(key);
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

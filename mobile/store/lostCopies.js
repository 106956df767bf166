/**
 * Records that a restored server no longer has a place for: those of a couple, or of an account,
 * that is newer than the backup. This phone's copy may be the last, so it is kept to be exported.
 */
import { KINDS } from '@couple-wallet/core/records/kinds';

const INDEX = 'index';

const diskOf = (services, scope) => services.openCache(`${scope}-lost`);
const parseIndex = (json) => JSON.parse(json ?? '[]');

function change(disk, next, put = []) {
  return disk.update(INDEX, (json) => {
    const index = next(parseIndex(json));
    return {
      put: new Map([...put, [INDEX, JSON.stringify(index)]]),
      keep: new Set([INDEX, ...index.map(({ id }) => id)]),
    };
  });
}

/** The lost copies of one user on one server. */
export function openLostCopies(services, scope) {
  const disk = diskOf(services, scope);
  return {
    /** Each `{id, hasOwn}`. */
    list: async () => parseIndex((await disk.read([INDEX])).get(INDEX)),

    /** `{user, couple, partner}` and a list for each kind. */
    read: async (id) => JSON.parse((await disk.read([id])).get(id)),

    /** Keeps the couple's records that a workspace shows, and with `withOwn` the user's too. */
    keep({ me, replica }, { withOwn = false } = {}) {
      const lists = Object.entries(KINDS)
        .filter(([, { owner }]) => owner === 'couple' || withOwn)
        .map(([kind]) => [
          kind,
          replica.tables[kind].all().filter(({ userId = me.user.id }) => userId === me.user.id),
        ]);
      const id = me.couple?.id ?? me.user.id;
      const copy = JSON.stringify({ ...me, ...Object.fromEntries(lists) });
      const listed = (index) => [
        ...index.filter((each) => each.id !== id),
        { id, hasOwn: withOwn },
      ];
      return change(disk, listed, [[id, copy]]);
    },

    discard: (id) => change(disk, (index) => index.filter((each) => each.id !== id)),
    wipe: () => disk.wipe(),
  };
}

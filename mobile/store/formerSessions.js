/**
 * Sessions that are over on this device but not yet done with:
 * - `expired`: the server ended it. Its cache and queue wait for the same user to sign in again.
 * - `deleted`: its account is gone and its data wiped, which the sign-in screen says.
 * - `signedOut`: its token has yet to be revoked.
 * Each is `{reason, server, me, unsent?, token?}`, but of a deleted account only the reason is left.
 */

const KEY = 'formerSessions';

const DELETED = { reason: 'deleted' };

const sameUser = (a, b) => a.server === b.server && a.me?.user.id === b.me?.user.id;

/**
 * @param wipe removes a session's data from the device
 * @param onChange takes the latest that the sign-in screen should explain, or null
 */
export function createFormerSessions({ storage, call, wipe, onChange }) {
  let sessions = [];
  let checking = null;

  async function set(next) {
    sessions = next;
    const { reason, me, unsent = 0 } = sessions.findLast(({ token }) => !token) ?? {};
    onChange(reason ? { reason, email: me?.user.email, unsent } : null);
    const saving =
      next.length > 0 ? storage.setItem(KEY, JSON.stringify(next)) : storage.removeItem(KEY);
    await saving.catch(() => {});
  }

  const remove = (session) => set(sessions.filter((each) => each !== session));

  async function check(session) {
    const { reason, server, me, token } = session;
    if (reason === 'signedOut') {
      await call({ server, token }, { method: 'POST', url: '/auth/logout' }).catch((problem) => {
        if (problem.status !== 401) throw problem;
      });
      await remove(session);
    } else if (reason === 'expired') {
      // A 401 alone may be a restore, after which this copy is the one that matters.
      const { departed } = await call({ server }, { url: `/departures/${me.user.id}` });
      if (!departed || !sessions.includes(session)) return;
      await wipe(session);
      await set(sessions.map((each) => (each === session ? DELETED : each)));
    }
  }

  return {
    async load() {
      const stored = await storage
        .getItem(KEY)
        .then(JSON.parse)
        .catch(() => null);
      if (stored || sessions.length > 0) await set(stored ?? []);
    },

    /** Notes a session's end. */
    add({ server, me: { user } }, details) {
      const session = { server, me: { user: { id: user.id, email: user.email } }, ...details };
      const others = sessions.filter((each) => each.token || !sameUser(each, session));
      return set([...others, details.reason === 'deleted' ? DELETED : session]);
    },

    /** Asks the server what is still open. Whatever it cannot answer now is asked again later. */
    check() {
      const checkAll = () => Promise.allSettled(sessions.map(check));
      return (checking = (checking ?? Promise.resolve()).then(checkAll));
    },

    /**
     * Drops what a new session makes needless. An expired one of another account with its address was
     * lost in a restore, and its owner has signed up again: it goes once `adopt` has taken its data.
     */
    async supersede(session, adopt) {
      const isExpired = ({ reason, server }) => reason === 'expired' && server === session.server;
      const isOver = (each) =>
        each.reason === 'deleted' || (isExpired(each) && sameUser(each, session));
      await set(sessions.filter((each) => !isOver(each)));
      for (const former of sessions.filter(isExpired)) {
        if (former.me.user.email !== session.me.user.email) continue;
        await adopt(former).then(() => remove(former), console.error);
      }
    },
  };
}

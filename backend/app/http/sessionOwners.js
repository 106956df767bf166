/** Whose session a token is. Requests that arrive in one turn of the event loop share a query. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { preparedForList } from '../db/prepared.js';

const sessionRows = preparedForList((db, sessions) =>
  db
    .selectFrom('sessions')
    .select(['tokenHash', 'userId'])
    .where(
      'tokenHash',
      'in',
      sessions.map((session) => session('tokenHash')),
    ),
);

/** Makes `(tokenHash) => userId`, which gives undefined for a session that has ended. */
export function createOwnerLookup(db) {
  let wanted = [];
  let reading;

  async function readWanted() {
    await nextTurn();
    // Whoever comes from now on needs a later query, since their session may have ended by then.
    const sessions = wanted;
    wanted = [];
    return sessionRows(db, sessions);
  }

  return async (tokenHash) => {
    if (wanted.push({ tokenHash }) === 1) reading = readWanted();
    return (await reading).find((row) => row.tokenHash === tokenHash)?.userId;
  };
}

/** Deleted accounts and ended couples, remembered by a hash of their id. */
import { hash } from 'node:crypto';

/** What the `departures` table holds for an id. */
export const departureHash = (id) => hash('sha256', id, 'base64url');

/** Notes that an account or a couple has ended. */
export const noteDeparture = ({ tx, instant }, id) =>
  tx
    .insertInto('departures')
    .values({ idHash: departureHash(id), at: instant })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Whether the account or couple with this id has ended. */
export async function hasDeparted(db, id) {
  const matching = db.selectFrom('departures').select('at').where('idHash', '=', departureHash(id));
  return Boolean(await matching.executeTakeFirst());
}

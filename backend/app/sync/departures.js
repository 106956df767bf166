/** Deleted accounts and ended couples, remembered by a hash of their id. */
import { digest } from '../digest.js';

/** Notes that an account or a couple has ended. */
export const noteDeparture = ({ tx, instant }, id) =>
  tx
    .insertInto('departures')
    .values({ idHash: digest(id), at: instant })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Whether the account or couple with this id has ended. */
export async function hasDeparted(db, id) {
  const matching = db.selectFrom('departures').select('at').where('idHash', '=', digest(id));
  return Boolean(await matching.executeTakeFirst());
}

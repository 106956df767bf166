/** Takes a running server back to an earlier moment, as a restore on a new machine would. */
import { openDatabase } from '../../../backend/app/db/openDatabase.js';
import { copyTables } from '../../../backend/backups/tables.js';

const copy = (source, target) =>
  source.transact((from) => target.transact((to) => copyTables(from, to)));

/** Resolves to the function that restores this moment, which also ends every session. */
export async function backUp(t, { database }) {
  const backup = await openDatabase({ file: ':memory:' });
  t.after(backup.close);
  await copy(database, backup);
  return () => copy(backup, database);
}

/** Has a phone find that its session has ended, and sign in again. */
export async function signInAgain(phone, user) {
  phone.network = 'online';
  await phone.sync();
  if (phone.state.status === 'signedOut') await phone.signIn(user);
}

/** The lock under which everything of a user and their couple is written. */
import { runDueWork } from './due.js';
import { lockMember, signedOut } from './members.js';
import { Transaction } from './transaction.js';

/**
 * Runs `work(transaction, member)` as one transaction, with the user and their partner locked.
 * All of a couple's writes take this lock, so their counters rise in commit order.
 * @param alsoLock another user whom the work may change
 */
export const inTransaction = (context, { userId, alsoLock }, work) =>
  context.database.transact(
    async (tx, wake) => {
      const member = await lockMember(tx, userId, alsoLock);
      if (!member) throw signedOut();
      const transaction = new Transaction(context, tx, wake, member);
      await runDueWork(transaction, member);
      const result = await work(transaction, member);
      await transaction.close(member);
      return result;
    },
    { turnOf: userId },
  );

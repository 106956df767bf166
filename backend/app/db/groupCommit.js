/** Commits the writes that arrive together as one, since the wait for the disk is most of the cost. */
import { CompiledQuery } from 'kysely';
import { gather } from './gather.js';

const LARGEST_GROUP = 128;
const SAVEPOINT = CompiledQuery.raw('savepoint member');
const RELEASE = CompiledQuery.raw('release member');
const UNDO = CompiledQuery.raw('rollback to member');

/** Runs one piece of work so that its failure undoes nothing else. Returns how to answer its caller. */
async function attempt(tx, { work, resolve, reject }) {
  await tx.executeQuery(SAVEPOINT);
  let answer;
  try {
    const result = await work(tx);
    answer = () => resolve(result);
  } catch (error) {
    // A full disk ends the whole transaction, and then the group fails for that reason.
    await tx.executeQuery(UNDO).catch(() => Promise.reject(error));
    answer = () => reject(error);
  }
  await tx.executeQuery(RELEASE);
  return answer;
}

/** `transact(work)` resolves only after the group's commit; `drained()` when nothing is waiting. */
export function groupCommit(db) {
  const waiting = [];
  let running = null;

  async function commit(group) {
    const answers = [];
    try {
      await db.transaction().execute(async (tx) => {
        for (const member of group) answers.push(await attempt(tx, member));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      await gather(waiting, LARGEST_GROUP);
      await commit(waiting.splice(0, LARGEST_GROUP));
    }
    running = null;
  }

  return {
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        running ??= drain();
      }),
    drained: () => running,
  };
}

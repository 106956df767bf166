/** Removes what has outlived its time. It looks at dates, so a day of downtime loses nothing. */
import { pruneSealedReplies } from './auth/sealedReplies.js';
import { purgeCouples } from './couples/leaving.js';
import { loggable } from './http/errors.js';
import { erasePhotoFiles } from './photos/writes.js';
import { eraseTombstones } from './sync/erasure.js';
import { inTransaction } from './sync/inTransaction.js';
import { pruneHistory } from './sync/pruning.js';

const EVERY_MS = 60 * 60_000;

/** Every transaction of a couple first does what their records have due. */
async function catchUpCouples(context, now) {
  const couples = await context.database.db
    .selectFrom('feeds')
    .innerJoin('couples', 'couples.id', 'feeds.id')
    .select('creatorId')
    .where('status', '=', 'active')
    .where('dueAt', '<=', now)
    .execute();
  for (const { creatorId } of couples)
    await inTransaction(context, { userId: creatorId }, () => {});
}

/** Does all that is due. Several processes may run it at once. */
export async function runUpkeep(context) {
  await purgeCouples(context);
  await eraseTombstones(context);
  await pruneHistory(context);
  await pruneSealedReplies(context);
  const now = new Date(context.now()).toISOString();
  await catchUpCouples(context, now);
  await erasePhotoFiles(context);
  await context.database.transact((tx) =>
    tx.deleteFrom('attempts').where('endsAt', '<=', now).execute(),
  );
  await context.database.tidy?.();
}

/** Runs the upkeep when the app starts, and then hourly. */
export function scheduleUpkeep(app, context) {
  let timer;
  let running;
  const run = () => {
    running = runUpkeep(context).catch((error) =>
      app.log.error({ cause: loggable(error) }, 'Upkeep failed, and is tried again in an hour'),
    );
    return running;
  };
  app.addHook('onReady', async () => {
    run();
    timer = setInterval(run, EVERY_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}

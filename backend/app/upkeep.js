/** Removes what has outlived its time. It looks at dates, so a day of downtime loses nothing. */
import { purgeCouples } from './couples/leaving.js';
import { loggable } from './http/errors.js';
import { eraseTombstones } from './sync/erasure.js';

const EVERY_MS = 60 * 60_000;

/** Does all that is due. Several processes may run it at once. */
export async function runUpkeep(context) {
  await purgeCouples(context);
  await eraseTombstones(context);
  const now = new Date(context.now()).toISOString();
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

/** The real server on a free loopback port, with a clock that the test sets. */
import { createContext } from '../app/context.js';
import { createApp } from '../app/createApp.js';
import { openDatabase } from '../app/db/openDatabase.js';
import { writeRecords } from '../app/sync/writes.js';
import { createClient, linkCouple, signUp } from './client.js';
import { createPlace } from './databases.js';

/** A clock that keeps running from wherever it is set. Times are ISO text or milliseconds. */
export function createClock(start) {
  let offset = 0;
  const clock = {
    now: () => Date.now() + offset,
    set: (time) => (offset = new Date(time).getTime() - Date.now()),
    advance: (ms) => (offset += ms),
  };
  if (start) clock.set(start);
  return clock;
}

/**
 * Starts a server. `close()` stops it, and removes its database unless `place` was given.
 * @param options `engine` ('memory', 'sqlite' or 'postgres'), or an existing `place`; `now`, the
 *   starting time, or a `clock` to share; `settings` for createApp; and `port`
 */
export async function startServer(options = {}) {
  const { engine = 'memory', now, clock = createClock(now), settings = {}, port = 0 } = options;
  const place = options.place ?? (await createPlace(engine));
  const database = await openDatabase(place);
  const context = createContext({ database, now: clock.now, settings });
  const app = await createApp(context);
  const url = await app.listen({ port, host: '127.0.0.1' });
  return {
    url,
    app,
    clock,
    place,
    database,
    context,
    stranger: createClient(url),
    client: (token) => createClient(url, token),
    signUp: (user) => signUp(url, user),
    linkCouple: (users) => linkCouple(url, users),
    /** Saves many `{kind, id?, fields, updatedAt?}` as a user, through the server's write path. */
    seed: (user, writes) => writeRecords(context, { userId: user.id }, writes),
    async close() {
      await app.close();
      await database.close();
      if (!options.place) await place.remove();
    },
  };
}

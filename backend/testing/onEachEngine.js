/** Runs the same tests against a server on each database. */
import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';
import { ENGINES } from './databases.js';
import { startServer } from './startServer.js';

/** The time at which these servers' clocks start. */
export const NOW = '2027-03-10T03:00:00.000Z';
export const DAY_MS = 86_400_000;

/** An instant some minutes before NOW. */
export const minutesAgo = (minutes) => new Date(Date.parse(NOW) - minutes * 60_000).toISOString();

/** Calls `define(server)` once for each engine. `server` is filled in before the first test. */
export function onEachEngine(title, define, settings = { rateLimit: false }) {
  for (const engine of ENGINES) {
    describe(`${title} on ${engine}`, () => {
      const server = { engine };
      before(async () => Object.assign(server, await startServer({ engine, now: NOW, settings })));
      after(() => server.close());
      define(server);
    });
  }
}

/** Asserts that a client's call is refused with this status, code and field. */
export const refused = (call, status, code, field) =>
  assert.rejects(call, (error) => {
    assert.deepEqual([error.status, error.code, error.field], [status, code, field]);
    return true;
  });

/** Reads `/changes` to its end: `{changes, cursor, reset}`. */
export async function readChanges(user, since) {
  const page = await user.get(since ? `/changes?since=${since}` : '/changes');
  if (!page.more) return page;
  const rest = await readChanges(user, page.cursor);
  return { ...rest, reset: page.reset, changes: [...page.changes, ...rest.changes] };
}

/** Starts a poll and resolves, once the server holds it, to `{answer}`: the promise of its reply. */
export async function holdPoll(server, user) {
  const { cursor } = await readChanges(user);
  const { wakeups } = server.database;
  const held = new Promise((resolve) => {
    wakeups.listen = (...args) => {
      delete wakeups.listen;
      resolve();
      return wakeups.listen(...args);
    };
  });
  // An unwoken poll would come back empty, so a test of waking needs no stopwatch.
  const answer = user.call('GET', `/changes?since=${cursor}&wait=20`);
  await held;
  return { answer };
}

/** Every row of every table, as text. */
export async function dumpDatabase({ database: { db } }) {
  const dump = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return Object.values(dump).flat().join('\n');
}

/** PostgreSQL, which several server processes can share, and the wake-ups between them. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PipelinedClient, inPipelinedTransaction } from './postgresClient.js';

const CHANNEL = 'wallet_wakeups';
const RECONNECT_MS = 500;
const DEADLOCK = '40P01';
const MOST_TRIES = 3;
// A notice holds up to 8,000 bytes.
const USERS_PER_NOTICE = 200;
const BETWEEN_NOTICES_MS = 10;
const CONNECTIONS = 20;
// A process that freezes inside a transaction loses it, and with it the couple's lock.
const LONGEST_PAUSE_MS = 10_000;
const LONGEST_LOCK_WAIT_MS = 12_000;

// Sums and counts of whole yen are far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// Whoever is using a connection that breaks gets the error from their query.
const ignore = () => {};

/** Keeps one connection listening, and makes a new one whenever it is lost. */
function relay(config, onMessage, onListening) {
  let client;
  let retry;
  let stopped = false;
  async function start() {
    client = new pg.Client({ ...config, application_name: 'couple-wallet listener' });
    client.on('error', ignore);
    client.on('notification', ({ payload }) => onMessage(payload));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(start, RECONNECT_MS);
    });
    const attempt = client;
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
      onListening();
    } catch {
      await attempt.end();
    }
  }
  async function stop() {
    stopped = true;
    clearTimeout(retry);
    await client?.end();
  }
  return { start, stop };
}

/** Opens the database at a URL. */
export function openPostgres(url, wakeups) {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    types,
  };
  const pool = new pg.Pool({
    ...config,
    Client: PipelinedClient,
    max: CONNECTIONS,
    idle_in_transaction_session_timeout: LONGEST_PAUSE_MS,
    lock_timeout: LONGEST_LOCK_WAIT_MS,
    application_name: 'couple-wallet',
  });
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const self = randomUUID();
  function hear(payload) {
    const [sender, ...userIds] = payload.split(' ');
    if (sender !== self) wakeups.wake(userIds);
  }
  // Whatever was announced while nobody listened is lost, so every held poll looks again.
  const listener = relay(config, hear, () => wakeups.wakeAll());

  async function attempt(work, tries = 1) {
    try {
      return await inPipelinedTransaction(pool, work);
    } catch (error) {
      if (error.code === DEADLOCK && tries < MOST_TRIES) return attempt(work, tries + 1);
      throw error;
    }
  }

  // Those who wait for one lock wait here, and not each on a connection that others need.
  const turns = new Map();
  function transact(work, { turnOf } = {}) {
    if (!turnOf) return attempt(work);
    const result = (turns.get(turnOf) ?? Promise.resolve()).then(() => attempt(work));
    const turn = result
      .catch(ignore)
      .then(() => turns.get(turnOf) === turn && turns.delete(turnOf));
    turns.set(turnOf, turn);
    return result;
  }

  // Sent after the commit, because inside it NOTIFY makes all commits queue on one lock. Those
  // that come while one is on its way go together in the next.
  const unannounced = new Set();
  let isAnnouncing = false;
  async function announce(userIds) {
    for (const userId of userIds) unannounced.add(userId);
    if (isAnnouncing) return;
    isAnnouncing = true;
    while (unannounced.size > 0) {
      const some = [...unannounced].slice(0, USERS_PER_NOTICE);
      for (const userId of some) unannounced.delete(userId);
      await pool
        .query('select pg_notify($1, $2)', [CHANNEL, [self, ...some].join(' ')])
        .catch(ignore);
      await sleep(BETWEEN_NOTICES_MS);
    }
    isAnnouncing = false;
  }

  return {
    writer: db,
    reader: db,
    transact,
    listen: listener.start,
    announce,
    async close() {
      await listener.stop();
      await db.destroy();
    },
  };
}

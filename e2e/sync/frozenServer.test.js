/** Two server processes share a PostgreSQL, and one freezes inside a write. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createClient, linkCouple } from '../../backend/testing/client.js';
import { ENGINES, createPlace } from '../../backend/testing/databases.js';
import { install } from '../hosting/testing/command.js';
import { DAY, until } from '../hosting/testing/writing.js';

const skip = !ENGINES.includes('postgres') && 'TEST_DATABASE_URL is not set';
const deposit = { amount: 1, on: DAY };

test(
  'other couples go on at once, and this one once the lock is taken away',
  { skip },
  async (t) => {
    const place = await createPlace('postgres');
    const wallet = install(t, { DATABASE_URL: place.url });
    const [frozen, running] = await Promise.all([wallet.serve(), wallet.serve()]);
    const [stuck, other] = [await linkCouple(running.url), await linkCouple(running.url)];
    const holder = new pg.Client(place.url);
    await holder.connect();
    t.after(() => holder.end().then(place.remove));

    // The write waits for this lock, so that its server can be frozen just as it gets it.
    await holder.query('begin');
    await holder.query('select 1 from users where "coupleId" = $1 for update', [stuck.coupleId]);
    createClient(frozen.url, stuck.a.token)
      .post('/deposits', deposit)
      .catch(() => {});
    const waiting = 'select 1 from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
    await until(async () => (await holder.query(waiting)).rowCount > 0);
    process.kill(frozen.pid, 'SIGSTOP');
    await holder.query('commit');

    let answered = 0;
    const retries = Array.from({ length: 60 }, async (_, index) => {
      const user = index % 2 ? stuck.a : stuck.b;
      const args = { kind: 'deposits', id: crypto.randomUUID(), fields: deposit };
      await user.post('/changes', { changes: [{ key: args.id, name: 'save', args }] });
      answered += 1;
    });
    await other.a.post('/deposits', deposit);
    assert.deepEqual([(await other.b.get('/balance')).balance, answered], [1, 0]);
    await Promise.all(retries);
    assert.equal((await stuck.b.get('/balance')).balance, 60);
  },
);

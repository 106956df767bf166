/** Real server processes on a PostgreSQL that this file starts, and may therefore crash. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { createClient, linkCouple } from '../../backend/testing/client.js';
import { run } from '../../scripts/support/commands.js';
import { freePort } from '../../scripts/support/ports.js';
import { postgresProgram, startPostgres } from '../../scripts/test/postgres.js';
import { install } from './testing/command.js';
import { DAY, DepositStream, until } from './testing/writing.js';

const skip = !postgresProgram('initdb') && 'PostgreSQL is not installed';
const runTool = (name, ...args) =>
  run([postgresProgram(name), ...args], { failure: `${name} failed` });

describe('on PostgreSQL', { skip }, () => {
  let postgres;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.remove());

  async function newDatabase(name) {
    await runTool('createdb', `--maintenance-db=${postgres.url}`, name);
    return postgres.url.replace(/postgres$/, name);
  }

  /** Whether a write through one process is what answers a poll that the other holds. */
  async function wakes(writer, reader) {
    let page = await reader.get('/changes');
    while (page.more) page = await reader.get(`/changes?since=${page.cursor}`);
    const poll = reader.get(`/changes?since=${page.cursor}&wait=3`);
    await reader.get('/me');
    const { id } = await writer.post('/events', { title: 'Wake up' });
    return (await poll).changes.some((change) => change.id === id);
  }

  test('two processes start together, and outlive a crash of the database or of each other', async (t) => {
    const wallet = install(t, { DATABASE_URL: await newDatabase('shared') });
    const PORT = await freePort();
    const [first, second] = await Promise.all([wallet.serve({ PORT }), wallet.serve()]);
    const { a, b: elsewhere } = await linkCouple(first.url);
    const b = createClient(second.url, elsewhere.token);
    assert.ok(await wakes(a, b));

    const stream = new DepositStream();
    await stream.interrupt([a, b], 40, postgres.stop);
    const { status, body } = await b.call('POST', '/deposits', { amount: 1, on: DAY });
    assert.deepEqual([status, body.error.code], [503, 'database_unavailable']);
    const refused = await wallet.run([]);
    assert.match(refused.output, /^PostgreSQL cannot be used: .*ECONNREFUSED/);
    assert.ok(!refused.output.includes(new URL(postgres.url).password));

    await postgres.start();
    for (const user of [a, b])
      await until(async () => (await user.call('GET', '/me')).status === 200);
    await stream.verify(b);
    assert.ok(await wakes(b, a));

    await stream.interrupt([a, b], 40, () => first.stop('SIGKILL'));
    await wallet.serve({ PORT });
    await stream.verify(a);
    assert.equal((await second.stop()).status, 0);
  });

  test('a pg_dump comes back with the same care as any backup', async (t) => {
    const DATABASE_URL = await newDatabase('dumped');
    const wallet = install(t, { DATABASE_URL });
    const server = await wallet.serve();
    const { a, b } = await linkCouple(server.url);
    await a.post('/deposits', { amount: 30_000, on: DAY });
    await a.post('/logs', { day: DAY, flow: 'light', note: 'For now, shared' });
    const dump = path.join(wallet.folder, 'wallet.dump');
    await runTool('pg_dump', '--format=custom', `--file=${dump}`, DATABASE_URL);
    await a.post('/deposits', { amount: 5, on: DAY });
    await a.patch(`/tracking/${a.id}`, { shareNotes: false });

    const scratch = await newDatabase('scratch');
    await runTool('pg_restore', '--no-owner', `--dbname=${scratch}`, dump);
    assert.match((await wallet.run(['restore', scratch])).output, /still running.*Stop every one/);
    assert.equal((await a.get('/balance')).balance, 30_005);
    await server.stop();
    assert.match((await wallet.run(['restore', scratch])).output, /^Restored.*Carried over/s);

    const { url } = await wallet.serve();
    assert.equal((await createClient(url, b.token).call('GET', '/me')).status, 401);
    const partner = createClient(url, (await createClient(url).post('/auth/login', b)).token);
    assert.equal((await partner.get('/balance')).balance, 30_000);
    assert.deepEqual(
      (await partner.get('/logs')).items.map(({ flow, note }) => [flow, note]),
      [['light', '']],
    );
    assert.match(
      (await wallet.run(['backup', wallet.folder])).output,
      /^Backed up to .*couple-wallet-.*\.db/,
    );
  });
});

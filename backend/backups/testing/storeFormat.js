/**
 * Stores this release's format for later releases to be tested against. After adding a migration:
 * `node backend/backups/testing/storeFormat.js format-2`. Stored formats are never made again.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { seedSampleCouple } from '../../demo/seedCouple.js';
import { startServer } from '../../testing/startServer.js';
import { databaseFile } from '../dataFolder.js';
import { snapshotSqlite } from '../snapshot.js';
import { FORMATS_FOLDER, temporaryFolder } from './folders.js';

const SIZES = { days: 45, expenses: 20, dates: 11, repeats: 3, logs: 30 };

const folder = path.join(FORMATS_FOLDER, process.argv[2]);
mkdirSync(folder);
const store = (name, content) => writeFileSync(path.join(folder, `${name}.gz`), gzipSync(content));

const file = databaseFile(temporaryFolder());
const server = await startServer({ place: { file } });
const { a, b } = await seedSampleCouple(server.context, { sizes: SIZES });
const tracker = server.client(a.token);
const [[expense], [log, otherLog]] = await Promise.all(
  ['/expenses', '/logs'].map(async (list) => (await tracker.get(list)).items),
);
await tracker.delete(`/expenses/${expense.id}`);
await tracker.delete(`/logs/${log.id}`);
await tracker.patch(`/logs/${otherLog.id}`, { note: '自分だけのメモ 🔒', notePrivate: true });
await tracker.patch(`/tracking/${a.id}`, { shareMood: false });
await tracker.patch(`/preferences/${a.id}`, { language: 'ja' }, { 'Idempotency-Key': 'stored' });

const users = [];
for (const { email, password, token } of [a, b]) {
  const { changes, cursor } = await server.client(token).get('/changes');
  users.push({ email, password, token, changes, cursor });
}
store('expected.json', JSON.stringify({ ...(await tracker.get('/balance')), users }));
await snapshotSqlite(file, `${file}.backup`);
await server.close();
store('wallet.db', readFileSync(file));
store('backup.db', readFileSync(`${file}.backup`));

/**
 * Stores this release's format for later releases to be tested against. After changing what the
 * server or a phone stores: `node e2e/formats/testing/storeFormat.js format-3`.
 * Stored formats are never made again.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { contentOf } from '@couple-wallet/core/records/record';
import { addSamplePhotos } from '../../../backend/demo/samplePhotos.js';
import { seedSampleCouple } from '../../../backend/demo/seedCouple.js';
import { startServer } from '../../../backend/testing/startServer.js';
import { databaseFile } from '../../../backend/backups/dataFolder.js';
import { snapshotSqlite } from '../../../backend/backups/snapshot.js';
import { FORMATS_FOLDER, temporaryFolder } from '../../../backend/backups/testing/folders.js';
import { phoneOf } from '../../sync/testing/twoPhones.js';

const SIZES = { days: 45, expenses: 20, dates: 11, repeats: 3, logs: 30 };

const folder = path.join(FORMATS_FOLDER, process.argv[2]);
mkdirSync(folder);
const store = (name, content) => writeFileSync(path.join(folder, `${name}.gz`), gzipSync(content));

const file = databaseFile(temporaryFolder());
const server = await startServer({ place: { file } });
const { a, b } = await seedSampleCouple(server.context, { sizes: SIZES, household: true });
await addSamplePhotos(server.context, { a, b }, 1);
const tracker = server.client(a.token);
const [[expense], [log, otherLog]] = await Promise.all(
  ['/expenses', '/logs'].map(async (list) => (await tracker.get(list)).items),
);
await tracker.delete(`/expenses/${expense.id}`);
await tracker.delete(`/logs/${log.id}`);
await tracker.patch(`/logs/${otherLog.id}`, { note: '自分だけのメモ 🔒', notePrivate: true });
await tracker.patch(`/tracking/${a.id}`, { shareMood: false });
await tracker.patch(`/preferences/${a.id}`, { language: 'ja' }, { 'Idempotency-Key': 'stored' });

const phone = await phoneOf(null, server, a);
phone.network = 'offline';
const [{ id: categoryId }] = phone.list('categories');
const [edited, deleted] = phone.list('expenses');
const { id: dateEventId } = await phone.save('events', null, {
  title: '温泉 ♨️',
  startDay: edited.on,
});
await phone.save('expenses', null, { amount: 4500, on: edited.on, categoryId, dateEventId });
await phone.save('expenses', edited.id, { amount: 123, note: 'Edited offline' });
await phone.store.remove('expenses', deleted.id);
await phone.save('logs', null, { day: otherLog.day, basalTemp: 36.55, symptoms: ['cramps'] });
await phone.save('settings', null, { closingDay: 10 });
const { id: seriesId } = phone.list('events').find(({ repeat }) => repeat);
await phone.change('clearDay', {
  day: phone.list('logs').find(({ id }) => id !== otherLog.id).day,
});
const { undo } = await phone.change('delete', { kind: 'events', id: seriesId });
await undo();
// When a queued change arrives is the server's to say.
const lasting = ({ changedAt, ...record }) => contentOf(record);
const shown = Object.keys(KINDS).flatMap((kind) =>
  phone.list(kind).map((record) => ({ kind, id: record.id, content: lasting(record) })),
);
const { balance, unsent } = phone.state;
await phone.kill();
store('phone.json', JSON.stringify({ texts: [...phone.disk.texts], shown, balance, unsent }));

const users = [];
for (const { email, password, token } of [a, b]) {
  const { changes, cursor } = await server.client(token).get('/changes');
  users.push({ email, password, token, changes, cursor });
}
const storedAt = new Date().toISOString();
store('expected.json', JSON.stringify({ ...(await tracker.get('/balance')), users, storedAt }));
await snapshotSqlite(file, `${file}.backup`);
await server.close();
store('wallet.db', readFileSync(file));
store('backup.db', readFileSync(`${file}.backup`));

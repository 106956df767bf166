/** Importing and exporting files, as a user does it. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { zipSync } from 'fflate';
import {
  appleExport,
  appleFlow,
  calendar,
  event,
} from '../../backend/app/transfer/testing/files.js';
import { moneyForward } from '../../backend/app/transfer/testing/walletFiles.js';
import { choose, pick, press } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';

let world;
before(async () => (world = await startWorld({ now: '2027-03-10T03:00:00Z' })));
after(() => world.close());

async function openAs(t, user, options) {
  const phone = await world.openPhone(t, { user, ...options });
  const { page } = phone;
  return {
    ...phone,
    press: (name) => press(phone, name),
    async chooseFile(name, content) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(phone, 'Choose a file'),
      ]);
      await chooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
    async download(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), press(phone, name)]);
      return readFile(await download.path(), 'utf8');
    },
  };
}

async function trackerCouple() {
  const couple = await world.linkCouple();
  await couple.a.patch(`/tracking/${couple.a.id}`, { askedForPastStarts: true });
  return couple;
}

const daysOf = async (user) => (await user.get('/logs')).items.map(({ day }) => day).sort();

test('a spreadsheet is asked about, previewed, and imported for her eyes only', async (t) => {
  const { a, b } = await trackerCouple();
  const { page, openTab, press, chooseFile, sees, checkAccess } = await openAs(t, a);
  await openTab('Health');
  await press('Import from another app');
  await chooseFile('old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await sees('This kind of workbook cannot be read. Save it as .xlsx or CSV, and choose that.');
  await checkAccess();

  await chooseFile(
    'log.csv',
    'Date;Flow;Temp\n7/1/2027;heavy;\n4/2/2027;light;365\n4/3/2027;light;',
  );
  await sees('Which day is 7/1/2027?');
  await press(/Jan 7, 2027/);
  await sees('3 new days');
  await sees('Row 3: “365” is not a temperature from 35 to 42 °C.');
  await checkAccess();
  assert.deepEqual(await daysOf(a), []);

  await press('Import 3 days');
  await sees('3 days imported');
  await press('Done');
  await page
    .getByText(/Apr 1\b/)
    .filter({ visible: true })
    .first()
    .waitFor();
  assert.deepEqual(await daysOf(a), ['2027-01-07', '2027-02-04', '2027-03-04']);
  assert.deepEqual(await daysOf(b), []);
});

test('a sheet in another language and encoding is explained once, and then remembered', async (t) => {
  const { a } = await trackerCouple();
  const phone = await openAs(t, a);
  const { openTab, press, chooseFile, sees, checkAccess } = phone;
  const sheet = (day) =>
    Buffer.from(`Tag;Blutung;Zeichen;Text\n${day};stark;Akne;didn\x92t sleep`, 'latin1');
  await openTab('Health');
  await press('Import from another app');
  await chooseFile('log.csv', sheet('13.1.2027'));
  await sees('didn稚 sleep');
  await checkAccess();
  await choose(phone, 'Western');
  await sees('didn’t sleep');
  await pick(phone, 'Text', 'Note');
  await sees('1 new day');
  await pick(phone, 'Zeichen', 'Symptoms');
  await pick(phone, 'Blutung', 'Flow');
  await pick(phone, '“stark” in Blutung means', 'Heavy flow');
  await sees('Latest starts: Jan 13, 2027');
  await checkAccess();
  await press('Import 1 day');
  await press('Done');

  await press('Import from another app');
  await chooseFile('next.csv', sheet('14.2.2027'));
  await sees('Latest starts: Feb 14, 2027');
  await press('Import 1 day');
  await sees('1 day imported');
  const [{ id, name }] = (await a.get('/signs')).items;
  const logs = (await a.get('/logs')).items.map(({ flow, signs, note }) => [flow, signs, note]);
  assert.deepEqual([name, ...logs], ['Akne', ...logs.map(() => ['heavy', [id], 'didn’t sleep'])]);
});

test('spending is ticked, filed and imported with the balance kept, and undone', async (t) => {
  const { a, b } = await world.linkCouple();
  const phone = await openAs(t, a);
  const { page, openTab, press, chooseFile, sees, checkAccess } = phone;
  const file = moneyForward(
    ['2027-03-02', 'Market', -1200, '食費'],
    ['2027-03-01', 'My haircut', -4000, '美容'],
    ['2027-02-11', 'Vet', -8000, 'ペット'],
    ['2027-02-10', 'Salary', 250000, '収入'],
  );
  await openTab('Wallet');
  await press('More');
  await press('Import from a file');
  await chooseFile('mf.csv', file);
  await sees('¥13,200');
  await sees('Row 5: It is income.');
  await checkAccess();
  await choose(phone, 'Ben');
  await pick(phone, 'ペット (1)', 'Other');
  await page.getByRole('checkbox', { name: /My haircut/ }).click();
  await press('Import 2 entries');
  await sees('2 entries imported');
  const spent = (await b.get('/expenses')).items.map(({ note, payerId }) => [note, payerId]);
  assert.deepEqual(spent, [
    ['Vet', b.id],
    ['Market', b.id],
  ]);
  assert.deepEqual(
    [(await b.get('/balance')).balance, (await b.get('/categories')).items.length],
    [0, 6],
  );

  await press('Undo this import');
  await sees('Undo this import?');
  await press('Undo this import');
  await sees('Import undone');
  assert.deepEqual([(await b.get('/expenses')).items, (await b.get('/deposits')).items], [[], []]);
});

test('Apple’s zip is shared if she says so, survives a lost connection, and exports offline', async (t) => {
  const { a, b } = await trackerCouple();
  const phone = await openAs(t, a, { installed: true });
  const { page, openTab, press, chooseFile, download, sees, goOffline, goOnline } = phone;
  await openTab('Health');
  await press('Import from another app');
  const xml = appleExport(appleFlow('2027-02-20', 'Heavy', { start: 1 }));
  await chooseFile('export.zip', zipSync({ 'apple_health_export/export.xml': Buffer.from(xml) }));
  await page.getByRole('radio', { name: 'Ben too' }).click();

  await goOffline();
  await press('Import 1 day');
  await page.getByRole('alert').getByText("Can't connect").waitFor();
  await goOnline();
  await press('Import 1 day');
  await sees('1 day imported');
  assert.deepEqual(await daysOf(b), ['2027-02-20']);

  await press('Done');
  await page
    .getByText(/Mar 20\b/)
    .filter({ visible: true })
    .first()
    .waitFor();
  await goOffline();
  assert.match(await download('Export as CSV'), /^\ufeffday,.*\r\n2027-02-20,start,heavy,/);
});

test('ticked events of a calendar come in once, and export offline', async (t) => {
  const { a, b } = await world.linkCouple();
  const file = calendar(
    event('UID:1', 'SUMMARY:<b>Picnic</b>', 'DTSTART:20270310'),
    event('UID:2', 'SUMMARY:Dentist', 'DTSTART:20270311T010000Z'),
    event('UID:3', `SUMMARY:${'Very '.repeat(9)}old`, 'DTSTART:20200101'),
    event('UID:4', 'SUMMARY:Ping', 'DTSTART:20270311T010000Z', 'RRULE:FREQ=HOURLY'),
  );
  const phone = await openAs(t, b, { installed: true });
  const { page, openTab, press, chooseFile, download, sees, checkAccess, goOffline } = phone;
  await openTab('Dates');
  await press('Calendar options');
  await press('Import an .ics file');
  await chooseFile('work.ics', file);
  await sees('Title shortened, and kept in the memo');
  await page.getByText(/^“Ping”: .*(daily|a day)/).waitFor();
  await checkAccess();
  await press('Only upcoming');
  await page.getByRole('checkbox', { name: /Dentist/ }).click();
  await press('Import 1 date');
  await sees('1 date imported');
  await press('Done');
  assert.deepEqual(
    (await a.get('/events')).items.map(({ title }) => title),
    ['<b>Picnic</b>'],
  );

  await press('Import an .ics file');
  await chooseFile('work.ics', file);
  await page.getByText(/1 event is here already/).waitFor();
  await page.keyboard.press('Escape');
  await goOffline();
  assert.match(await download('Export all dates as .ics'), /UID:1\r\n.*SUMMARY:<b>Picnic<\/b>/s);
});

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
import { press } from '../testing/steps.js';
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
  await chooseFile('bank.csv', 'Date,Amount\n2027-01-01,500');
  await sees('No header was found. Name the columns, like Date and Flow, or Period start.');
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

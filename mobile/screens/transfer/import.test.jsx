/** The import sheets and the exports on a phone, against stand-ins for its file modules. */
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportDates, exportLogs } from '@/hooks/transfer/exports';
import { renderScreen, renderSheet } from '@/testing/renderScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function FakeFile(...parts) {
    this.uri = parts.join('/');
  }
  const methods = ['upload', 'delete', 'create', 'write'].map((name) => [name, jest.fn()]);
  Object.assign(FakeFile.prototype, { exists: true, size: 100 }, Object.fromEntries(methods));
  return { File: FakeFile, Directory: FakeFile, Paths: { cache: 'file:///cache' } };
});

const { upload, write } = File.prototype;

async function choose(status, body, label = 'Choose a file') {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked', name: 'picked' }] });
  const headers = { 'Server-Time': String(Date.now()) };
  upload.mockResolvedValue({ status, headers, body: JSON.stringify(body) });
  await fireEvent.press(await screen.findByRole('button', { name: label }));
}

beforeEach(() => jest.clearAllMocks());

test('a calendar is uploaded from disk, its ticks are sent, and its copy is removed', async () => {
  const view = await renderSheet('dateImport');
  const events = ['Picnic', 'Dentist'].map((title) => ({
    title,
    place: '',
    startDay: '2027-05-03',
    status: 'new',
    shortened: [],
  }));
  await choose(200, { added: 2, unchanged: 0, skipped: [], events });
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Dentist/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Import 1 date' }));

  const headers = expect.objectContaining({
    Authorization: 'Bearer token',
    'Content-Type': 'application/octet-stream',
  });
  expect(upload.mock.calls).toEqual(
    ['preview=1', 'pick=8'].map((query) => [
      `http://127.0.0.1:4300/events/import?${query}&heartbeat=15`,
      expect.objectContaining({ headers }),
    ]),
  );
  await view.unmount();
  await Promise.resolve();
  expect(File.prototype.delete).toHaveBeenCalledTimes(1);
});

test('a health preview is worded in Japanese, and keeps the history private at first', async () => {
  await renderSheet('healthImport', {}, { language: 'ja' });
  const preview = {
    added: 5,
    unchanged: 0,
    source: 'drip',
    ignoredColumns: [],
    signs: [],
    warnings: [],
    skipped: [{ place: { row: 7 }, code: 'future', params: { day: '2999-01-01' } }],
    found: { first: '2027-01-01', last: '2027-01-05', starts: ['2027-01-01'], temperatures: 0 },
  };
  await choose(200, preview, 'ファイルを選ぶ');
  expect(await screen.findByText('7行目：2999年1月1日は今日より先の日付です。')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '自分だけ' })).toBeChecked();
});

test('a refused file says why', async () => {
  await renderSheet('healthImport');
  await choose(413, { error: { code: 'file_too_large', params: { limit: '20 MB' } } });
  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test('dates and logs go to the share sheet with no network', async () => {
  const records = {
    events: [{ title: '花見', startDay: '2027-04-03', endDay: '2027-04-03' }],
    logs: [{ day: '2027-01-01', note: '=1+1' }],
  };
  await renderScreen(null, { records });
  await exportDates();
  await exportLogs();
  expect(write.mock.calls.flat()).toEqual([
    expect.stringContaining('SUMMARY:花見'),
    expect.stringContaining(",'=1+1,"),
  ]);
  expect(
    shareAsync.mock.calls.map(([uri, { mimeType }]) => `${uri.slice(-3)} ${mimeType}`),
  ).toEqual(['ics text/calendar', 'csv text/csv']);
});

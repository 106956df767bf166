/** Files, sharing and printing on a phone: the libraries' own JavaScript over native stand-ins. */
import { readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import picker from 'expo-document-picker/build/ExpoDocumentPicker';
import { Directory, File, Paths } from 'expo-file-system';
// The stand-in that the library ships, which its JavaScript runs on under Jest.
import * as fileSystem from '../../node_modules/expo-file-system/mocks/FileSystem';
import printer from 'expo-print/build/ExponentPrint';
import sharing from 'expo-sharing/build/SharingNativeModule';
import store from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { request } from './api';
import { openCache } from './cache';
import { fileAsBody, pickFile, releaseFile, saveFile } from './files';
import { printPage } from './printing';
import { folder } from './testing/sqliteOnDisk';

jest.mock('expo-sqlite', () => require('./testing/sqliteOnDisk'));
jest.mock('expo-sqlite/kv-store', () => jest.requireActual('expo-sqlite/kv-store'));

const nativeError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => fileSystem.__resetMockFileSystem());
afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(folder, { recursive: true }));

/** As both native pickers do, it answers with a copy in the cache. */
function pick(text) {
  picker.getDocumentAsync = async ({ copyToCacheDirectory, type }) => {
    expect([copyToCacheDirectory, type]).toEqual([true, ['*/*']]);
    if (text === null) return { canceled: true, assets: null };
    const copy = new File(Paths.cache, 'DocumentPicker', '4f1c.csv');
    copy.create({ intermediates: true });
    await copy.write(text);
    return { canceled: false, assets: [{ uri: copy.uri, name: '基礎体温 2026.csv' }] };
  };
  return pickFile();
}

/** Returns what the share sheet is given. It reads the file at once, as iOS does. */
function watchShareSheet() {
  const offered = [];
  sharing.shareAsync = async (uri, { mimeType }) =>
    void offered.push({ name: new File(uri).name, mimeType, text: await new File(uri).text() });
  return offered;
}

describe('the file picker', () => {
  test('gives the name that the user knows and the real size, and its copy can be removed', async () => {
    const file = await pick('日付');
    expect(file).toMatchObject({ name: '基礎体温 2026.csv', size: 6 });
    releaseFile(file);
    releaseFile(file);
    expect(file.source.exists).toBe(false);
  });

  test('gives nothing when it is cancelled', async () => {
    expect(await pick(null)).toBeNull();
  });
});

describe('an upload', () => {
  const uploadTask = fileSystem.FileSystemUploadTask.prototype;
  const connection = { server: 'https://wallet.example.com', token: 'token', onReply() {} };
  const send = async (onProgress = () => {}) =>
    request(connection, {
      method: 'POST',
      url: '/logs/import',
      timeout: 0,
      ...fileAsBody(await pick('day,flow'), onProgress),
    });

  test('sends the file from disk, and reads the reply', async () => {
    const headers = { 'Server-Time': '1800000000000', 'Content-Type': 'application/json' };
    const start = jest.spyOn(uploadTask, 'start');
    start.mockResolvedValue({ status: 200, headers, body: '{"added":1}' });
    const progress = [];
    expect(await send((share) => progress.push(share))).toEqual({ added: 1 });
    const [[url, file, options]] = start.mock.calls;
    expect([url, await file.text()]).toEqual([`${connection.server}/logs/import`, 'day,flow']);
    expect(options.headers).toMatchObject({ Authorization: 'Bearer token' });
    expect(progress).toEqual([1]);
  });

  test('fails when the server cannot be reached, and does not wait for it', async () => {
    // FileSystemUploadTask.swift defaults to a background session, which waits for a connection.
    jest.spyOn(uploadTask, 'start').mockImplementation((url, file, { sessionType }) => {
      const waits = Platform.OS === 'ios' && (sessionType ?? 'background') === 'background';
      if (waits)
        return Promise.resolve({
          status: 200,
          headers: { 'Server-Time': '1' },
          body: '"days later"',
        });
      return Promise.reject(nativeError('ERR_UNABLE_TO_UPLOAD'));
    });
    await expect(send()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

test('the share sheet gets the whole file, and only the last export is kept', async () => {
  const offered = watchShareSheet();
  await saveFile({ name: 'log.csv', type: 'text/csv', text: '日付,メモ' });
  await saveFile({ name: 'dates.ics', type: 'text/calendar', text: 'BEGIN:VCALENDAR' });
  expect(offered).toEqual([
    { name: 'log.csv', mimeType: 'text/csv', text: '日付,メモ' },
    { name: 'dates.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' },
  ]);
  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual([
    'dates.ics',
  ]);
});

describe('the cache', () => {
  const bytesOnDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(path.join(folder, name), 'latin1'))
      .join();
  const fill = (cache, text) =>
    cache.update('manifest', () => ({ put: new Map([['logs', text]]), keep: new Set(['logs']) }));

  test('is read from where format 1 kept it', async () => {
    await store.setItem('cache/old/manifest', '{"format":1}');
    expect(await openCache('old').readAll()).toEqual(new Map([['manifest', '{"format":1}']]));
  });

  test('takes writes and wipes of several scopes at once', async () => {
    const caches = ['first', 'second', 'third'].map(openCache);
    await Promise.all(caches.map((cache) => fill(cache, 'text')));
    await Promise.all([caches[0].wipe(), caches[1].wipe(), fill(caches[2], 'kept')]);
    const left = await Promise.all(caches.map((cache) => cache.readAll()));
    expect(left.map((texts) => [...texts.values()])).toEqual([[], [], ['kept']]);
  });

  test("leaves no old page, export or picked file when wiped, and spares another user's", async () => {
    const [hers, his] = [openCache('hers'), openCache('his')];
    await fill(hers, 'a note that she later reworded '.repeat(2000));
    await fill(hers, 'a private note');
    await fill(his, 'his own');
    watchShareSheet();
    await saveFile({ name: 'log.csv', type: 'text/csv', text: 'a private note' });
    await pick('a private note');
    expect(bytesOnDisk()).toMatch(/later reworded/);

    await hers.wipe();
    expect(/later reworded|private note/.test(bytesOnDisk())).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
    expect(await his.readAll()).toEqual(new Map([['logs', 'his own']]));
  });
});

describe('printing', () => {
  const page = { language: 'ja', css: 'p{margin:0}', body: '<p>基礎体温</p>' };

  test('hands over a whole document in UTF-8', async () => {
    printer.print = jest.fn(async () => {});
    await printPage(page);
    expect(printer.print.mock.calls[0][0].html).toMatch(
      /^<!DOCTYPE html><html lang="ja">.*charset="utf-8".*p\{margin:0\}.*<p>基礎体温<\/p>/,
    );
  });

  test('takes a closed dialog for no failure, but reports any other', async () => {
    // ExpoPrintWithPrinter.swift rejects with PrintIncompleteException on Cancel.
    printer.print = () => Promise.reject(nativeError('ERR_PRINT_INCOMPLETE'));
    await expect(printPage(page)).resolves.toBeUndefined();
    printer.print = () => Promise.reject(nativeError('ERR_PRINTING_JOB_FAILED'));
    await expect(printPage(page)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

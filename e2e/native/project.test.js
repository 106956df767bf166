/** What can be checked of the native app with no phone: its generated projects, and Expo's server. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { attempt, expoOptions, run, start, tool } from '../../scripts/support/commands.js';
import { freePort } from '../../scripts/support/ports.js';
import { filesUnder, inProject } from '../../scripts/support/project.js';

function scratchFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'wallet-native-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('the generated projects stay out of backups, and word each permission', async (t) => {
  const folder = scratchFolder(t);
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(inProject('mobile', name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(inProject('node_modules'), path.join(folder, 'node_modules'));
  const template = inProject('node_modules/expo/template.tgz');
  await run(tool('expo', 'prebuild', '--no-install', '--template', template), {
    ...expoOptions({ CI: '1' }),
    cwd: folder,
    failure: 'The projects could not be generated.',
  });
  const files = filesUnder(folder, (name) => name === 'node_modules');
  const read = (ending) =>
    readFileSync(
      path.join(
        folder,
        files.find((file) => file.endsWith(ending)),
      ),
      'utf8',
    );

  const manifest = read('main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /SCHEDULE_EXACT_ALARM"\/>/);
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
  assert.match(manifest, /android:scheme="couplewallet"/);
  const [, transfer] = read('main/res/xml/data_extraction_rules.xml').split('<device-transfer>');
  for (const domain of ['file', 'database', 'sharedpref']) {
    assert.match(transfer, new RegExp(`<exclude domain="${domain}" path="." />`));
  }

  assert.match(
    read('AppDelegate.swift'),
    /\.documentDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues[^}]*return super/,
  );
  for (const permission of ['FaceID', 'Camera', 'PhotoLibrary']) {
    const key = `NS${permission}UsageDescription`;
    assert.match(read('/Info.plist'), new RegExp(`${key}</key>\\s*<string>(?!Allow)`));
    assert.match(read('ja.lproj/InfoPlist.strings'), new RegExp(key));
  }
});

test("Metro's progress line works on Node 20 once the project's settings are loaded", async () => {
  const script = `
    delete Promise.withResolvers;
    require('./metro.config.cjs');
    const terminal = new (require('metro-core').Terminal)(process.stdout);
    terminal.status('Bundling');
    terminal.flush();`;
  const command = [process.execPath, '--input-type=commonjs', '-e', script];
  const { ok, output } = await attempt(command, expoOptions());
  assert.ok(ok, output);
});

test('npm run phone names the Expo Go to get, and offers it one bundle', async (t) => {
  const port = await freePort();
  const offline = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };
  const local = { HOST: '127.0.0.1', PORT: '0', DATABASE_URL: '', DATA_DIR: scratchFolder(t) };
  const child = start([process.execPath, 'scripts/phone.js', '--port', String(port)], {
    env: { ...offline, ...local },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  try {
    while (!output.includes('Waiting on')) {
      assert.equal(child.exitCode, null, output);
      await pause(100);
    }
    const headers = { 'expo-platform': 'android', accept: 'application/json' };
    const manifest = await (await fetch(`http://localhost:${port}`, { headers })).json();
    assert.notEqual(new URL(manifest.launchAsset.url).searchParams.get('lazy'), 'true');
    const [sdk] = manifest.extra.expoClient.sdkVersion.split('.');
    assert.match(output, new RegExp(`Expo Go for SDK ${sdk}\\..*expo.dev/go.*sign.expo.dev`, 's'));
  } finally {
    child.kill();
    await closed;
  }
});

/**
 * The parts of `npm test`. `needs` lists a part's set-up, and `prepare` gives its commands. A quiet
 * part prints only if it fails.
 */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { StepError, node, tool } from '../support/commands.js';
import { setUpSqlite } from '../support/install.js';
import { inProject, sourceFiles } from '../support/project.js';
import { buildWebApp } from '../web/build.js';
import { ensureChromium } from './chromium.js';
import { nativeBundles } from './nativeBundles.js';

const CORES = availableParallelism();
const HALF_THE_CORES = Math.max(1, Math.floor(CORES / 2));
const LONGEST_PROCESS_MS = 30 * 60_000;

// These go first, so that no core is left idle while one of them finishes.
const LONGEST_FILES = /everySheet|acceptance|planning|convergence|transfer\/|hosting\/|input\.test/;

/** The test files at or under these paths. Node 20 takes no patterns, so they are listed. */
function testFiles(folder, paths) {
  const files = sourceFiles(folder).filter(
    (file) => /\.test\.jsx?$/.test(file) && paths.some((start) => file.startsWith(start)),
  );
  if (files.length === 0) throw new StepError(`There are no tests in ${paths.join(', ')}.`);
  return files.toSorted((a, b) => LONGEST_FILES.test(b) - LONGEST_FILES.test(a));
}

/** Shares files among processes. Node starts one for each file it is given, so each gets a stub. */
function nodeTests(files, processes) {
  const folder = mkdtempSync(path.join(tmpdir(), 'wallet-tests-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  const stubs = files.slice(0, processes).map((_, index) => path.join(folder, `${index}.mjs`));
  const stub = `import { runFiles } from ${JSON.stringify(new URL('runFiles.js', import.meta.url))};
    await runFiles(${JSON.stringify(files)}, ${JSON.stringify(folder)});`;
  for (const file of stubs) writeFileSync(file, stub);
  const options = [`--test-concurrency=${processes}`, `--test-timeout=${LONGEST_PROCESS_MS}`];
  return { commands: [node('--test', '--test-reporter=spec', ...options, ...stubs)] };
}

export const PARTS = [
  {
    name: 'lint',
    title: 'Linting',
    quiet: true,
    prepare: () => ({
      commands: [
        tool('eslint', '.', '--max-warnings', '0'),
        tool('prettier', '--check', '.', '--log-level', 'warn'),
      ],
      // It fills the moments in which the other parts wait.
      lowPriority: true,
    }),
  },
  {
    name: 'native',
    title: 'Bundling the app for Android and iOS',
    quiet: true,
    prepare: nativeBundles,
  },
  {
    name: 'core',
    title: 'Testing the shared rules',
    prepare: (paths) => nodeTests(testFiles('core', paths), HALF_THE_CORES),
  },
  {
    name: 'mobile',
    title: 'Testing the app under the iOS and Android presets',
    // The stand-in for a phone's SQLite is a real one.
    needs: [setUpSqlite],
    prepare: (paths) => ({
      commands: [
        tool(
          'jest',
          // Each worker compiles React Native for itself.
          `--maxWorkers=${HALF_THE_CORES}`,
          '--runTestsByPath',
          ...testFiles('mobile', paths).map((file) => inProject(file)),
        ),
      ],
      cwd: inProject('mobile'),
    }),
  },
  {
    name: 'backend',
    title: process.env.TEST_DATABASE_URL
      ? 'Testing the server on SQLite and PostgreSQL'
      : 'Testing the server on SQLite (set TEST_DATABASE_URL to add PostgreSQL)',
    needs: [setUpSqlite],
    // These wait on databases for some of their time.
    prepare: (paths) => nodeTests(testFiles('backend', paths), CORES + 1),
  },
  {
    name: 'e2e',
    title: 'Testing the whole product, in Chromium and as a process',
    needs: [setUpSqlite, buildWebApp, ensureChromium],
    // Each process drives a browser and a server, which together can keep two cores busy.
    prepare: (paths) => nodeTests(testFiles('e2e', paths), Math.max(2, HALF_THE_CORES)),
  },
];

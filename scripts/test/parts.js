/** The parts of `npm test`. `prepare` gives a part's command; a quiet one prints only if it fails. */
import { availableParallelism } from 'node:os';
import { StepError, expoOptions, npm, tool } from '../support/commands.js';
import { inProject, sourceFiles } from '../support/project.js';
import { buildWebApp } from '../web/build.js';
import { ensureChromium } from './chromium.js';

const CORES = availableParallelism();
const LONGEST_FILE_MS = 5 * 60_000;

/** The test files at or under these paths. Node 20 takes no patterns, so they are listed. */
function testFiles(folder, paths) {
  const files = sourceFiles(folder).filter(
    (file) => /\.test\.jsx?$/.test(file) && paths.some((path) => file.startsWith(path)),
  );
  if (files.length === 0) throw new StepError(`There are no tests in ${paths.join(', ')}.`);
  return files;
}

const nodeTests = (files, concurrency = CORES) => ({
  command: [
    process.execPath,
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${concurrency}`,
    `--test-timeout=${LONGEST_FILE_MS}`,
    ...files,
  ],
});

export const PARTS = [
  { name: 'lint', title: 'Linting', quiet: true, prepare: () => ({ command: npm('run', 'lint') }) },
  {
    name: 'native',
    title: 'Bundling the app for Android and iOS',
    quiet: true,
    prepare: () => ({
      command: tool(
        'expo',
        'export',
        ...['--platform', 'android', '--platform', 'ios'],
        ...['--output-dir', '.cache/native'],
        // Hermes ships no compiler for Linux on Arm.
        ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
      ),
      ...expoOptions(),
    }),
  },
  {
    name: 'core',
    title: 'Testing the shared rules',
    prepare: (paths) => nodeTests(testFiles('core', paths)),
  },
  {
    name: 'backend',
    title: process.env.TEST_DATABASE_URL
      ? 'Testing the server on SQLite and PostgreSQL'
      : 'Testing the server on SQLite (set TEST_DATABASE_URL to add PostgreSQL)',
    // These wait on databases for much of their time.
    prepare: (paths) => nodeTests(testFiles('backend', paths), CORES + 1),
  },
  {
    name: 'mobile',
    title: 'Testing the app under the iOS and Android presets',
    prepare: (paths) => ({
      command: tool(
        'jest',
        `--maxWorkers=${CORES}`,
        '--runTestsByPath',
        ...testFiles('mobile', paths).map((file) => inProject(file)),
      ),
      cwd: inProject('mobile'),
    }),
  },
  {
    name: 'e2e',
    title: 'Testing the whole product, in Chromium and as a process',
    async prepare(paths) {
      const files = testFiles('e2e', paths);
      await Promise.all([buildWebApp(), ensureChromium()]);
      // Each file drives a browser and a server, which together keep about two cores busy.
      return nodeTests(files, Math.max(2, Math.floor(CORES / 2)));
    },
  },
];

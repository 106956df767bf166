/** The parts of `npm test`. A quiet part prints only when it fails. */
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

const nodeTests = (files, { env, concurrency = CORES } = {}) => ({
  command: [
    process.execPath,
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${concurrency}`,
    `--test-timeout=${LONGEST_FILE_MS}`,
    ...files,
  ],
  env,
});

export const PARTS = [
  { name: 'lint', title: 'Linting', quiet: true, steps: () => [{ command: npm('run', 'lint') }] },
  {
    name: 'native',
    title: 'Bundling the app for Android and iOS',
    quiet: true,
    steps: () => [
      {
        command: tool(
          'expo',
          'export',
          ...['--platform', 'android', '--platform', 'ios'],
          ...['--output-dir', '.cache/native'],
          // Hermes ships no compiler for Linux on Arm.
          ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
        ),
        ...expoOptions(),
      },
    ],
  },
  {
    name: 'core',
    title: 'Testing the shared rules',
    folder: 'core',
    steps: (paths) => [nodeTests(testFiles('core', paths))],
  },
  {
    name: 'sqlite',
    title: 'Testing the server on SQLite',
    folder: 'backend',
    steps: (paths) => [nodeTests(testFiles('backend', paths), { env: { TEST_DATABASE_URL: '' } })],
  },
  {
    name: 'postgres',
    title: 'Testing the server on PostgreSQL',
    folder: 'backend',
    skip: !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set',
    steps: (paths) => [nodeTests(testFiles('backend', paths))],
  },
  {
    name: 'mobile',
    title: 'Testing the app under the iOS and Android presets',
    folder: 'mobile',
    steps: (paths) => [
      {
        command: tool(
          'jest',
          `--maxWorkers=${CORES}`,
          '--runTestsByPath',
          ...testFiles('mobile', paths).map((file) => inProject(file)),
        ),
        cwd: inProject('mobile'),
      },
    ],
  },
  {
    name: 'e2e',
    title: 'Testing the whole product, in Chromium and as a process',
    folder: 'e2e',
    async steps(paths) {
      const files = testFiles('e2e', paths);
      await Promise.all([buildWebApp(), ensureChromium()]);
      // Each file drives a browser and a server, which together keep about two cores busy.
      return [nodeTests(files, { concurrency: Math.max(2, Math.floor(CORES / 2)) })];
    },
  },
];

/** Installs the dependencies when they are missing or stale. It imports nothing installed. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { StepError, attempt, npm, run, say } from './commands.js';
import { fingerprint, inProject, isStamped } from './project.js';

const STAMP = inProject('node_modules/.installed-from');
const OPEN_SQLITE = [process.execPath, '-e', "new (require('better-sqlite3'))(':memory:')"];

/** The flags of an install that runs no scripts and prints only what goes wrong. */
export const QUIETLY = ['--ignore-scripts', '--no-audit', '--no-dry-run', '--loglevel=error'];

function checkNodeVersion() {
  const { engines } = JSON.parse(readFileSync(inProject('package.json'), 'utf8'));
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new StepError(
      `This needs Node.js ${oldest} or later, and ${process.version} is running.`,
    );
  }
}

/** Brings node_modules in line with the lock file. No package's install script is run. */
export async function installDependencies() {
  checkNodeVersion();
  const wanted = fingerprint(['package-lock.json']);
  if (isStamped(STAMP, wanted)) return;
  say('Installing dependencies');
  const action = existsSync(inProject('node_modules')) ? ['install', '--no-save'] : ['ci'];
  await run(npm(...action, '--no-global', '--include=dev', ...QUIETLY), {
    show: true,
    failure: 'The dependencies could not be installed. Check the network, then try again.',
  });
  writeFileSync(STAMP, wanted);
}

/** Runs the one install script that is needed, and needed again for each major version of Node. */
export async function setUpSqlite() {
  if ((await attempt(OPEN_SQLITE)).ok) return;
  say('Setting up SQLite (a few minutes if it has to be compiled)');
  const failure = 'SQLite could not be set up. Compiling it needs Python, make and a C++ compiler.';
  await run(npm('rebuild', 'better-sqlite3', '--no-ignore-scripts'), {
    env: { JOBS: 'max' },
    failure,
  });
  await run(OPEN_SQLITE, { failure });
}

/** The real `couple-wallet` command as a process of its own, with its data in a temporary folder. */
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { start } from '../../../scripts/support/commands.js';
import { inProject } from '../../../scripts/support/project.js';

// WALLET_COMMAND names an installed `couple-wallet` to test in place of the checkout's.
const COMMAND = [
  process.execPath,
  process.env.WALLET_COMMAND ?? inProject('backend/cli/couple-wallet.js'),
];
// The settings of whoever runs the tests must not lead these to real data.
const UNSET = ['HOST', 'DATABASE_URL', 'TLS_CERT', 'TLS_KEY', 'TRUST_PROXY', 'SIGN_UP', 'SMTP_URL'];

function launch(command, env) {
  const child = start(command, { env });
  const running = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (running.output += text));
  }
  running.ended = once(child, 'close').then(([status]) => ({ status, output: running.output }));
  return running;
}

/** The address that a starting server prints. */
export async function addressOf(running) {
  for (;;) {
    const address = /is at (\S+)\n/.exec(running.output)?.[1];
    if (address) return address;
    const ended = await Promise.race([running.ended, once(running.child.stdout, 'data')]);
    if ('status' in ended) throw new Error(`The server ended: ${ended.output}`);
  }
}

/**
 * An installation that lasts as long as the test `t`: `{folder, dataDir, begin, run, serve}`.
 * The functions take settings to add to those given here.
 */
export function install(t, settings) {
  const folder = mkdtempSync(path.join(tmpdir(), 'wallet-command-'));
  const dataDir = path.join(folder, 'data');
  const defaults = { ...Object.fromEntries(UNSET.map((name) => [name, ''])), PORT: '0' };
  const env = { ...defaults, DATA_DIR: dataDir, RATE_LIMIT: 'off', ...settings };
  const stops = [];
  t.after(async () => {
    await Promise.all(stops.map((stop) => stop('SIGKILL')));
    rmSync(folder, { recursive: true });
  });

  function begin(command, more) {
    const running = launch(command, { ...env, ...more });
    running.stop = (signal = 'SIGTERM') => {
      running.child.kill(signal);
      return running.ended;
    };
    stops.push(running.stop);
    return running;
  }

  return {
    folder,
    dataDir,
    /** Starts any program: `{child, output, ended, stop}`. */
    begin,
    /** Runs a command to its end: `{status, output}`. */
    run: (args, more, wrapper = []) => begin([...wrapper, ...COMMAND, ...args], more).ended,
    /** Starts the server, perhaps through a `wrapper` command: `{url, port, pid, stop}`. */
    async serve(more, wrapper = []) {
      const running = begin([...wrapper, ...COMMAND], more);
      const url = await addressOf(running);
      return { url, port: new URL(url).port, pid: running.child.pid, stop: running.stop };
    },
  };
}

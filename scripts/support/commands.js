/** Running other programs, and telling the user what is happening. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { ROOT, inProject } from './project.js';

/** A step that failed for a reason which its message explains. */
export class StepError extends Error {}

/** Announces a step. It goes to stderr, as `npm pack` prints its result on stdout. */
export const say = (message) => console.error(`▸ ${message}`);

// npm hands this setting on to scripts, and then refuses it in an install that they start.
delete process.env.npm_config_allow_scripts;

/** Starts a `[program, ...arguments]` list in the checkout, with `env` added to the environment. */
export const start = ([program, ...args], { env, ...options } = {}) =>
  spawn(program, args, { cwd: ROOT, env: { ...process.env, ...env }, ...options });

/**
 * Runs a command to its end: `{ok, output}`. With `show`, the output is printed instead. With
 * `lowPriority`, it mostly takes the time that other programs leave.
 */
export async function attempt(command, { show = false, lowPriority = false, ...options } = {}) {
  const child = start(command, { stdio: show ? [0, 2, 2] : 'pipe', ...options });
  if (lowPriority) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const chunks = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (c) => chunks.push(c));
  const [status] = await once(child, 'close');
  return { ok: status === 0, output: Buffer.concat(chunks).toString() };
}

/** Runs a command, and throws `failure` with the command's output unless it succeeds. */
export async function run(command, { failure, ...options }) {
  const { ok, output } = await attempt(command, options);
  if (!ok) throw new StepError(`${output}\n${failure}`.trim());
  return output;
}

/** The command for the npm that started this script, which needs no shell on Windows. */
export const npm = (...args) =>
  process.env.npm_execpath?.endsWith('npm-cli.js')
    ? [process.execPath, process.env.npm_execpath, ...args]
    : ['npm', ...args];

// Builds and tests run much code a few times each. By default V8 spends a quarter of their time
// optimising code that they are about to leave. Later releases have no such flag.
const OPTIMISE_LATER = process.version.startsWith('v20.') ? ['--interrupt-budget=1000000'] : [];

/** The command for Node, set for a job that runs once and ends. */
export const node = (...args) => [
  process.execPath,
  '--min-semi-space-size=32',
  '--max-semi-space-size=32',
  ...OPTIMISE_LATER,
  ...args,
];

/** The command for an installed package's program. */
export function tool(name, ...args) {
  const manifest = createRequire(inProject('mobile/package.json')).resolve(`${name}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  return node(path.join(path.dirname(manifest), bin[name] ?? bin), ...args);
}

/** Where Expo's commands run, with settings that keep them from contacting Expo's servers. */
export const expoOptions = (env) => ({
  cwd: inProject('mobile'),
  env: { EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_OFFLINE: '1', ...env },
});

/** Runs an entry script's work, and ends with the message alone if a step fails. */
export async function script(work) {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof StepError ? error.message : error);
    process.exit(1);
  }
}

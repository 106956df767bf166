#!/usr/bin/env node
/** The `couple-wallet` command. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { Problem } from '@couple-wallet/core/problem';
import { runCommand } from './failures.js';
import { HELP } from './help.js';
import { readSettings } from './settings.js';

// Loaded on demand, so that --help is instant and a backup does not load the whole server.
const COMMANDS = new Map(
  Object.entries({
    serve: { most: 0, load: async () => (await import('./serve.js')).serve },
    backup: { most: 1, load: async () => (await import('./backup.js')).backup },
    restore: {
      most: 1,
      needs: 'a backup',
      load: async () => (await import('./restore.js')).restore,
    },
    'reset-password': {
      most: 1,
      needs: 'an e-mail address',
      load: async () => (await import('./resetPassword.js')).resetPassword,
    },
  }),
);
const OPTIONS = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } };

const misuse = (reason) => new Problem('usage', `${reason}. See couple-wallet --help.`);

const version = () =>
  JSON.parse(readFileSync(new URL('../../package.json', import.meta.url))).version;

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, strict: false });
  const unknown = Object.keys(values).find((option) => !Object.hasOwn(OPTIONS, option));
  if (unknown) throw misuse(`There is no option "${unknown}"; settings come from the environment`);
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version());

  const [name = 'serve', ...args] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw misuse(`There is no command "${name}"`);
  if (args.length > command.most) throw misuse(`${name} was given too many arguments`);
  if (command.needs && args.length === 0) throw misuse(`${name} needs ${command.needs}`);
  const settings = readSettings();
  return (await command.load())(settings, ...args);
});

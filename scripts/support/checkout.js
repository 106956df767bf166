/** What the commands that run a server from the checkout have in common. */
import { existsSync } from 'node:fs';
import { buildWebApp } from '../web/build.js';
import { script } from './commands.js';
import { installDependencies, setUpSqlite } from './install.js';
import { inProject } from './project.js';

/** Installs, builds and reads .env, then runs `work`, which may import what is now installed. */
export const inReadyCheckout = (work) =>
  script(async () => {
    await installDependencies();
    await Promise.all([setUpSqlite(), buildWebApp()]);
    if (existsSync(inProject('.env'))) process.loadEnvFile(inProject('.env'));
    await work();
  });

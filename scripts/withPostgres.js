/** Runs a command with TEST_DATABASE_URL set to a PostgreSQL that lasts as long as it does. */
import { once } from 'node:events';
import { say, script, start } from './support/commands.js';
import { startPostgres } from './test/postgres.js';

await script(async () => {
  say('Starting PostgreSQL');
  const postgres = await startPostgres();
  try {
    const env = { TEST_DATABASE_URL: postgres.url };
    const child = start(process.argv.slice(2), { stdio: 'inherit', env });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
    const [status] = await once(child, 'exit');
    process.exitCode = status ?? 1;
  } finally {
    await postgres.remove();
  }
});

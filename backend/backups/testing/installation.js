/** A server in this process, whose data can be backed up and restored between its runs. */
import path from 'node:path';
import { openDatabase } from '../../app/db/openDatabase.js';
import { createPlace } from '../../testing/databases.js';
import { startServer } from '../../testing/startServer.js';
import { databaseFile } from '../dataFolder.js';
import { copyBackupFile, restoreBackup } from '../restore.js';
import { snapshotPostgres, snapshotSqlite, using } from '../snapshot.js';
import { temporaryFolder } from './folders.js';

/**
 * `{server, backUp, restore, signIn}` for the test `t`. A restore puts a new `server` there.
 * @param now the time at which each server's clock starts, if not the present
 */
export async function startInstallation(t, engine, dataDir = temporaryFolder(), now) {
  const place = engine === 'postgres' ? await createPlace(engine) : { file: databaseFile(dataDir) };
  const start = () => startServer({ place, now, settings: { rateLimit: false } });
  const installation = {
    server: await start(),

    async backUp() {
      const file = path.join(temporaryFolder(), 'backup.db');
      if (place.url) await snapshotPostgres(installation.server.database.db, file);
      else await snapshotSqlite(place.file, file);
      return file;
    },

    async restore(file) {
      await installation.server.close();
      const over = (postgres) =>
        restoreBackup({ dataDir, postgres }, (copy) => copyBackupFile(file, copy));
      try {
        return await (place.url ? using(openDatabase(place), over) : over());
      } finally {
        installation.server = await start();
      }
    },

    async signIn({ email, password }) {
      const { stranger, client } = installation.server;
      return client((await stranger.post('/auth/login', { email, password })).token);
    },
  };
  t.after(async () => {
    await installation.server.close();
    await place.remove?.();
  });
  return installation;
}

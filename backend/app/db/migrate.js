/** Brings a database up to this release. A migration, once released, is never edited. */
import { Problem } from '@couple-wallet/core/problem';
import { Migrator } from 'kysely';
import * as firstRelease from './migrations/001-first-release.js';
import * as expensesByCategory from './migrations/002-expenses-by-category.js';
import * as kinds from './migrations/003-kinds.js';
import * as accounts from './migrations/004-accounts.js';
import * as photos from './migrations/005-photos.js';

export const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-expenses-by-category': expensesByCategory,
  '003-kinds': kinds,
  '004-accounts': accounts,
  '005-photos': photos,
};

async function appliedNames(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const rows = await db.selectFrom('kysely_migration').select('name').execute();
  return rows.map(({ name }) => name);
}

/** Runs what is pending, under a lock. `beforeChange` is awaited first if there is data at stake. */
export async function migrate(db, beforeChange) {
  const applied = await appliedNames(db);
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new Problem(
      'newer_database',
      'This database was written by a newer release. Install that release, or restore a backup.',
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;
  if (applied.length > 0) await beforeChange();
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

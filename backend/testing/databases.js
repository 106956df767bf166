/** Throwaway databases: SQLite always, and PostgreSQL when TEST_DATABASE_URL is set. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** The engines that tests can run on here. */
export const ENGINES = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

/** Runs one statement on the PostgreSQL server, outside any test's own database. */
export async function administer(statement, values) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/**
 * An empty place for a database: `{file}` or `{url, name}`, as `openDatabase` takes it, and
 * `remove()`.
 * @param engine 'memory', 'sqlite' (a file) or 'postgres'
 */
export async function createPlace(engine) {
  if (engine === 'memory') return { file: ':memory:', remove: async () => {} };
  if (engine === 'sqlite') {
    const folder = await mkdtemp(join(tmpdir(), 'wallet-test-'));
    return { file: join(folder, 'wallet.db'), remove: () => rm(folder, { recursive: true }) };
  }
  const name = `wallet_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: `/${name}` }).href;
  return { url, name, remove: () => administer(`drop database ${name} with (force)`) };
}

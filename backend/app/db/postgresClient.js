/** A connection to PostgreSQL, and a transaction on it that can have several queries under way. */
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared.js';

/** The pool's client. Queries that are made in one turn of the event loop leave in one packet. */
export class PipelinedClient extends pg.Client {
  constructor(config) {
    super({ ...config, pipeline: true });
  }

  query(text, ...rest) {
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    // Kysely sends bare text, which PostgreSQL would parse and plan each time.
    const name = statementNames.get(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

/**
 * Runs `work(tx)` as a transaction. Kysely's own `tx` holds each query back until the last is
 * answered, so this one is a Kysely whose only connection is the transaction's.
 */
export async function inPipelinedTransaction(pool, work) {
  let client = await pool.connect();
  let isBroken = false;
  const connection = {
    query: (text, values) => client.query(text, values),
    release: (discard) => (isBroken ||= discard),
  };
  const tx = new Kysely({
    dialect: new PostgresDialect({ pool: { connect: () => connection } }),
  });
  try {
    return await tx.transaction().execute(() => work(tx));
  } finally {
    client.release(isBroken);
    // A late query must fail, and not run in someone else's transaction.
    client = null;
  }
}

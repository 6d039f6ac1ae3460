import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { ReportFailure } from '../errors';
import type { Database } from './database';
import { appliedMigrations, migrate, type Migrations } from './migrate';
import type { Db } from './tables';

const CHANNEL = 'kitchen_changed';
const RELISTEN_MS = 1_000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Holds a LISTEN open through lost connections. Resolves to the function that ends it. */
async function keepListening(config: pg.ClientConfig, onChange: () => void) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    const attempt = (client = new pg.Client(config));
    attempt.on('notification', onChange);
    // An error is followed by `end`, and the feed's timer covers the time in between.
    attempt.on('error', () => undefined);
    attempt.once('end', () => {
      if (!stopped) retry = setTimeout(() => void connect(), RELISTEN_MS);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
    } catch {
      await attempt.end();
    }
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(
  connectionString: string,
  migrations: Migrations,
  reportFailure: ReportFailure,
): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 8_000,
    // A process that freezes mid-write must not hold the kitchen's lock for ever.
    idle_in_transaction_session_timeout: 30_000,
  };
  const pool = new pg.Pool(config);
  pool.on('error', (error) => reportFailure('A database connection', error));
  // The pool hears only idle connections. A busy one's error reaches its query instead.
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await appliedMigrations(db, migrations);
    await migrate(db, migrations);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  let stopListening: (() => Promise<void>) | undefined;
  return {
    db,
    longReads: db,
    async announce(transaction) {
      await sql.raw(`notify ${CHANNEL}`).execute(transaction);
    },
    async listen(onChange) {
      stopListening = await keepListening(config, onChange);
    },
    // PostgreSQL is backed up with its own tools.
    backUpSoon: () => undefined,
    async close() {
      await stopListening?.();
      await db.destroy();
    },
  };
}

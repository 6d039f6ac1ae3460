import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Db } from './tables';

class Driver extends SqliteDriver {
  constructor(private readonly sqlite: Sqlite.Database) {
    const statements = new LRUCache<string, Sqlite.Statement>({
      max: 500,
      memoMethod: (text) => sqlite.prepare(text),
    });
    super({
      database: {
        prepare: (text) => statements.memo(text),
        close: () => sqlite.close(),
        get inTransaction() {
          return sqlite.inTransaction;
        },
      },
    });
  }

  /** A writer that began as a reader would fail at once, not wait, if another process wrote. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  /** After a disk error SQLite may have rolled back already. */
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** Without this, a migration that fails stays half applied. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** `destroy` closes the connection only if a query has been run on it. */
export function queriesOn(sqlite: Sqlite.Database): Db {
  return new Kysely({
    dialect: {
      createDriver: () => new Driver(sqlite),
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

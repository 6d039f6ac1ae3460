import type { Db } from './tables';

/** All that differs between SQLite and PostgreSQL. Queries and migrations are the same for both. */
export interface Database {
  db: Db;
  /** For a read that takes a while: writes carry on beside it. */
  longReads: Db;
  /** Tells the other processes of a change, once the given transaction commits. */
  announce: (transaction: Db) => Promise<void>;
  /** Calls back whenever another process may have committed a change. */
  listen: (onChange: () => void) => Promise<void>;
  /** Starts a backup, where the server keeps its own. */
  backUpSoon: () => void;
  close: () => Promise<void>;
}

/** Several reads that see one moment. */
export function readTogether<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}

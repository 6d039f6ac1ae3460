import type { Clock } from '../clock';
import type { Db } from '../db/tables';
import type { WritePath } from './write-path';

/** What every service is given. */
export interface Context {
  /** For reads only. Inside a write, use the change's own handle: on SQLite this one would hang. */
  db: Db;
  longReads: Db;
  write: WritePath;
  clock: Clock;
  backUpSoon: () => void;
}

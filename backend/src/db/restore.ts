import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { OperatorError } from '../errors';
import { backupsFolder, copyDatabase, databaseFile, fileStamp } from './backups';
import { appliedMigrations, MIGRATIONS } from './migrate';
import { queriesOn } from './sqlite-dialect';

async function requireSoundBackup(file: string): Promise<void> {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    const applied = await appliedMigrations(queriesOn(sqlite), MIGRATIONS);
    if (applied.length === 0) throw new OperatorError(`${file} is not a kitchen's backup`);
    if (sqlite.pragma('quick_check', { simple: true }) !== 'ok') {
      throw new OperatorError(`${file} is damaged. Try an earlier backup.`);
    }
  } finally {
    sqlite.close();
  }
}

/** A server holds a shared lock on its database for as long as it runs. */
function isInUse(file: string): boolean {
  const sqlite = new Sqlite(file, { timeout: 0 });
  try {
    sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    // Any other error means damage, which is the usual reason to restore.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    sqlite.close();
  }
}

/** Puts a backup in the database's place. Resolves to where the old one went, if there was one. */
export async function restoreDatabase(backup: string, dataDir: string): Promise<string | null> {
  const live = databaseFile(dataDir);
  await requireSoundBackup(backup);
  if (existsSync(live) && isInUse(live)) {
    throw new OperatorError('The server is running. Stop it before you restore.');
  }
  await mkdir(backupsFolder(dataDir), { recursive: true, mode: 0o700 });
  const incoming = `${live}.restoring`;
  await copyDatabase(backup, incoming);

  // A -wal file left by a crash goes too: SQLite would replay it over the restored pages.
  const old = [live, `${live}-wal`, `${live}-shm`].filter((file) => existsSync(file));
  const aside = join(backupsFolder(dataDir), `replaced-${fileStamp()}`);
  if (old.length > 0) await mkdir(aside);
  for (const file of old) await rename(file, join(aside, basename(file)));
  await rename(incoming, live);
  return old.length > 0 ? aside : null;
}

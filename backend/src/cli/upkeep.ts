import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { newPin } from '../auth/secrets';
import { systemClock } from '../clock';
import { copyDatabase, databaseFile } from '../db/backups';
import { openDatabase } from '../db/open';
import { restoreDatabase } from '../db/restore';
import { failureReporter, OperatorError } from '../errors';
import { resetPin } from '../services/staff';
import { WritePath } from '../services/write-path';
import type { Settings } from '../settings';

function requireKitchenFile({ dataDir }: Settings): string {
  const file = databaseFile(dataDir);
  if (existsSync(file)) return file;
  throw new OperatorError(`There is no kitchen in ${dataDir}. Set DATA_DIR as the server has it.`);
}

function requireSqlite({ databaseUrl }: Settings): void {
  if (!databaseUrl) return;
  throw new OperatorError(
    'This works on the SQLite file only. For PostgreSQL, use pg_dump and pg_restore.',
  );
}

/** A file command fails for reasons that the operator can fix: a path, a permission, a full disk. */
function explained(doing: string) {
  return (error: Error): never => {
    throw error instanceof OperatorError ? error : new OperatorError(`${doing}: ${error.message}`);
  };
}

/** The PIN is made here, so that it is in no shell history. */
export async function resetPinCommand(settings: Settings, name: string): Promise<string> {
  if (!settings.databaseUrl) requireKitchenFile(settings);
  const database = await openDatabase(settings, failureReporter(console.error));
  try {
    const pin = newPin();
    const write = new WritePath(database, systemClock, () => undefined);
    const person = await resetPin({ write }, name, pin);
    if (!person) throw new OperatorError(`Nobody on the active staff is called ${name}`);
    return `New PIN for ${person.name}: ${pin}\nTheir devices have been signed out.`;
  } finally {
    await database.close();
  }
}

export async function backupCommand(settings: Settings, file: string): Promise<string> {
  requireSqlite(settings);
  const target = resolve(file);
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Choose a new name.`);
  await copyDatabase(requireKitchenFile(settings), target).catch(
    explained(`Cannot write ${target}`),
  );
  return `Backed up to ${target}`;
}

export async function restoreCommand(settings: Settings, file: string): Promise<string> {
  requireSqlite(settings);
  const backup = resolve(file);
  const aside = await restoreDatabase(backup, settings.dataDir).catch(
    explained(`Cannot restore ${backup}`),
  );
  return `Restored ${backup}${aside ? `\nThe database that it replaced is in ${aside}` : ''}`;
}

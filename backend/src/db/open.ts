import { OperatorError, type ReportFailure } from '../errors';
import { IN_MEMORY, type Settings } from '../settings';
import type { Database } from './database';
import { MIGRATIONS } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** Opens the kitchen's database, and brings it up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  reportFailure: ReportFailure,
  migrations = MIGRATIONS,
): Promise<Database> {
  try {
    return databaseUrl && databaseUrl !== IN_MEMORY
      ? await openPostgres(databaseUrl, migrations, reportFailure)
      : await openSqlite(databaseUrl ? null : dataDir, migrations, reportFailure);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new OperatorError(`Cannot open the database ${place}: ${message || code}`);
  }
}

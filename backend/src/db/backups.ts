import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

/** How many of each kind stay, so that a week of closings can't push out the pre-upgrade copy. */
export const BACKUPS_KEPT = { 'day-closed': 14, 'before-upgrade': 3 } as const;

export const databaseFile = (dataDir: string) => join(dataDir, 'kitchen.sqlite');
export const backupsFolder = (dataDir: string) => join(dataDir, 'backups');

/** Sorts by time, and is a legal file name everywhere. */
export const fileStamp = () => new Date().toISOString().replaceAll(':', '-');

/** A consistent copy of a database that may be in use. `to` appears only once it is whole. */
export async function copyDatabase(from: string, to: string): Promise<void> {
  const partial = `${to}.${randomUUID()}.partial`;
  const source = new Sqlite(from, { fileMustExist: true });
  try {
    // An open read pins one moment. Without it, every order would start the copy again.
    source.exec('begin; select count(*) from sqlite_master');
    await writeFile(partial, '', { mode: 0o600 });
    await source.backup(partial);
    await rename(partial, to);
  } finally {
    source.close();
    await rm(partial, { force: true });
  }
}

export async function keepBackup(dataDir: string, kind: keyof typeof BACKUPS_KEPT): Promise<void> {
  const folder = backupsFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const earlier = (await readdir(folder)).filter((name) => name.startsWith(`${kind}-`)).sort();
  await copyDatabase(databaseFile(dataDir), join(folder, `${kind}-${fileStamp()}.sqlite`));

  // The rest are too old, or were left unfinished by a crash.
  const kept = earlier.filter((name) => name.endsWith('.sqlite')).slice(1 - BACKUPS_KEPT[kind]);
  for (const name of earlier) if (!kept.includes(name)) await rm(join(folder, name));
}

import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';

import { apiClient, ok, reconcile, runCommand, setUpKitchen, TEST_DATABASE_URL } from '../testing';
import { emptyServer, openKitchen, processForTest, storageForTest } from '../testing/for-vitest';
import { orderIds, rush } from '../testing/rush';
import { BACKUPS_KEPT, backupsFolder, copyDatabase, databaseFile, keepBackup } from './backups';
import { restoreDatabase } from './restore';

const freshFolder = async () => (await storageForTest('file')).env.DATA_DIR;

/** A server on a restored copy, as the given person sees it. */
async function restored(backup: string, token: string) {
  const DATA_DIR = await freshFolder();
  await restoreDatabase(backup, DATA_DIR);
  const { url, db } = await emptyServer({ storage: 'file', env: { DATA_DIR } });
  return { client: apiClient(url, token), db };
}

describe.skipIf(TEST_DATABASE_URL)('SQLite backups', () => {
  test('backup writes one consistent, private file while orders keep coming', async () => {
    const kitchen = await openKitchen({ Dal: 90_000, Roti: 90_000 }, { storage: 'file' });
    const [folder, { env }] = [await freshFolder(), kitchen.server.storage];
    const file = join(folder, 'copy.sqlite');
    const before = await kitchen.place({ Dal: 1 });

    let finished = false;
    const backup = runCommand(['backup', file], env).finally(() => (finished = true));
    while (!finished) await rush(kitchen, orderIds(2), () => undefined);
    expect(await backup).toMatchObject({ code: 0, stdout: `Backed up to ${file}\n` });
    expect(readdirSync(folder)).toEqual(['copy.sqlite']);
    expect(statSync(file).mode & 0o077).toBe(0);

    const { client, db } = await restored(file, kitchen.admin.token);
    expect((await reconcile(client, { db })).orders[0]).toEqual(before);
    expect((await runCommand(['backup', file], env)).stderr).toContain('already exists');
  });

  test('Close day leaves a backup that holds the closed day', async () => {
    const { server, admin, place, day } = await openKitchen({}, { storage: 'file' });
    await place({ Dal: 2 });
    await ok(admin.post('/day/close'));
    await server.restart();

    const folder = backupsFolder(server.storage.env.DATA_DIR);
    const files = readdirSync(folder);
    expect(files).toEqual([expect.stringMatching(/^day-closed-.*\.sqlite$/)]);
    const { client } = await restored(join(folder, files[0]), admin.token);
    expect(await ok(client.get(`/reports?day_id=${day.id}`))).toMatchObject({
      day: { status: 'closed' },
      sales_cents: 400,
    });
  });

  test('a backup that fails is logged, and the day still closes', async () => {
    const { server, admin } = await openKitchen({}, { storage: 'file' });
    writeFileSync(backupsFolder(server.storage.env.DATA_DIR), 'In the way');
    expect((await ok(admin.post('/day/close'))).status).toBe('closed');
    await expect.poll(() => server.logs.join()).toContain('The backup failed');
  });

  test('only the newest automatic backups of each kind are kept', async () => {
    const { DATA_DIR } = (await emptyServer({ storage: 'file' })).storage.env;
    const folder = backupsFolder(DATA_DIR);
    await keepBackup(DATA_DIR, 'before-upgrade');
    const old = Array.from({ length: 20 }, (_, at) => `day-closed-2020-01-${10 + at}.sqlite`);
    for (const name of [...old, 'mine.sqlite']) writeFileSync(join(folder, name), '');
    await keepBackup(DATA_DIR, 'day-closed');

    expect(readdirSync(folder).sort()).toEqual([
      expect.stringMatching(/^before-upgrade-/),
      ...old.slice(1 - BACKUPS_KEPT['day-closed']),
      expect.stringMatching(/^day-closed-/),
      'mine.sqlite',
    ]);
  });

  test('restore waits for the server to stop, and is not undone by a stale -wal file', async () => {
    const { env } = await storageForTest('file');
    const [live, backup] = [databaseFile(env.DATA_DIR), join(await freshFolder(), 'copy.sqlite')];
    const server = await processForTest(env);
    const kitchen = await setUpKitchen(server.url);
    const kept = await kitchen.place({ Dal: 1 });
    await copyDatabase(live, backup);
    await kitchen.place({ Roti: 5 });

    expect((await runCommand(['restore', backup], env)).stderr).toContain('The server is running');
    await server.stop('SIGKILL');
    expect(existsSync(`${live}-wal`)).toBe(true);
    const { stdout } = await runCommand(['restore', backup], env);

    const { url } = await processForTest(env);
    expect((await reconcile(apiClient(url, kitchen.admin.token))).orders).toEqual([kept]);
    const replaced = new Sqlite(databaseFile(/replaced is in (.+)/.exec(stdout)![1]));
    expect(replaced.prepare('select number from orders').all()).toHaveLength(2);
    replaced.close();
  });

  test('restore replaces a damaged database, and never installs a damaged backup', async () => {
    const { DATA_DIR } = (await emptyServer({ storage: 'file' })).storage.env;
    const folder = await freshFolder();
    const [live, backup, bad] = [databaseFile(folder), join(folder, 'good'), join(folder, 'bad')];
    await copyDatabase(databaseFile(DATA_DIR), backup);
    writeFileSync(live, 'Ruined by a failing disk');

    for (const bytes of [Buffer.alloc(0), readFileSync(backup).subarray(0, 40_000)]) {
      writeFileSync(bad, bytes);
      await expect(restoreDatabase(bad, folder)).rejects.toThrow(/not a kitchen's|malformed/);
    }
    expect(readFileSync(live, 'utf8')).toBe('Ruined by a failing disk');
    await restoreDatabase(backup, folder);
    const { url } = await emptyServer({ storage: 'file', env: { DATA_DIR: folder } });
    expect(await ok(apiClient(url).get('/health'))).toEqual({ ok: true });
  });
});

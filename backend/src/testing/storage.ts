import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** Set it to run the backend's tests on PostgreSQL. Its user must be able to create databases. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export type StorageKind = 'memory' | 'file' | 'postgres';

export interface Storage {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL: string };
  remove(): Promise<void>;
}

export async function administerPostgres(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty place to keep one kitchen. */
export async function freshStorage(kind: StorageKind): Promise<Storage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'kitchen-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (kind !== 'postgres') {
    const DATABASE_URL = kind === 'memory' ? ':memory:' : '';
    return { env: { DATA_DIR, DATABASE_URL }, remove: removeFolder };
  }

  const name = `kitchen_test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL!);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administerPostgres(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

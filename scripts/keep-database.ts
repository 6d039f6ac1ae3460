// Keeps a database made by this release, with what the server said about it, for later releases to
// open: see backend/src/db/releases.test.ts.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startTestServer, TEST_DATABASE_URL, type Storage } from '@kitchen/backend/testing';

import { copyDatabase, databaseFile } from '../backend/src/db/backups';
import { version } from '../package.json';
import { workTwoDays } from './keep-database/two-days';
import { fromRoot } from './lib/paths';

const folder = fromRoot('backend/src/db/releases', version);

const SAVERS = {
  file: ({ env }: Storage) => copyDatabase(databaseFile(env.DATA_DIR), databaseFile(folder)),
  postgres({ env }: Storage) {
    const options = ['--inserts', '--no-owner', '--no-privileges', env.DATABASE_URL];
    const dump = execFileSync('pg_dump', options, { encoding: 'utf8' });
    // Without psql's commands and one version's settings, any driver loads it into any version.
    const statements = dump.replace(/^(--.*|\\.*|SET .*)?\n/gm, '');
    writeFileSync(path.join(folder, 'kitchen.sql'), statements);
  },
};

if (!TEST_DATABASE_URL || existsSync(folder)) {
  console.error(
    TEST_DATABASE_URL
      ? `${version} already has its databases in ${folder}. Raise the version first.`
      : 'This needs PostgreSQL too. Run it as `npm run keep-database`.',
  );
  process.exit(1);
}

mkdirSync(folder, { recursive: true });
for (const [storage, name] of [
  ['file', 'sqlite'],
  ['postgres', 'postgres'],
] as const) {
  const server = await startTestServer({
    storage,
    env: { PUBLIC_URL: 'https://kitchen.example.org' },
  });
  try {
    const recorded = await workTwoDays(server);
    await server.stop();
    await SAVERS[storage](server.storage);
    writeFileSync(path.join(folder, `${name}.json`), `${JSON.stringify(recorded, null, 1)}\n`);
  } finally {
    await server.close();
  }
}
console.log(`Wrote ${folder}`);

// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed';

const lock = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
// SQLite's binding is compiled for one version of Node and one kind of machine.
const runtime = `${process.platform}-${process.arch}-${process.versions.modules}`;
const [lastLock, lastRuntime = runtime] = existsSync(STAMP)
  ? readFileSync(STAMP, 'utf8').split(' ')
  : [];

if (lastLock !== lock || lastRuntime !== runtime) {
  console.log('Installing dependencies (the first time takes a few minutes)…');
  // `npm ci` starts from nothing, which is slow; `npm install` adds what the lock file has gained.
  const whole = existsSync('node_modules/.package-lock.json') && lastRuntime === runtime;
  const command = `npm ${whole ? 'install --no-save' : 'ci'} --no-audit --no-fund`;
  const { status } = spawnSync(`${command} --loglevel=error`, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(STAMP, `${lock} ${runtime}`);
}

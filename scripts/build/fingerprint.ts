import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

/** Changes when a matching file is added, removed, renamed or edited. Tests don't count. */
export function fingerprint(folder: string, patterns: string[]): string {
  const ignore = ['**/node_modules/**', '**/*.test.*', '**/testing/**', '**/expo-env.d.ts'];
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: folder, ignore }).sort()) {
    hash.update(`${file}\0`).update(readFileSync(path.join(folder, file)));
  }
  return hash.digest('hex');
}

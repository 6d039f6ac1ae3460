import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { fingerprint } from './fingerprint';

const write = (file, text) => (at) => writeFileSync(at(file), text);

test.each([
  ['an edit', true, write('(staff)/[id].ts', 'two')],
  ['a new file', true, write('b.ts', '')],
  ['a rename', true, (at) => renameSync(at('(staff)/[id].ts'), at('b.ts'))],
  ['a deletion', true, (at) => rmSync(at('(staff)/[id].ts'))],
  ['saving the same text', false, write('(staff)/[id].ts', 'one')],
  ['a new test', false, write('b.test.ts', 'one')],
])('%s makes a build stale: %s', (_, stale, change) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'fingerprint-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const at = (file) => path.join(folder, 'src', file);
  mkdirSync(at('(staff)'), { recursive: true });
  write('(staff)/[id].ts', 'one')(at);

  const before = fingerprint(folder, ['src']);
  change(at);
  expect(fingerprint(folder, ['src']) !== before).toBe(stale);
});

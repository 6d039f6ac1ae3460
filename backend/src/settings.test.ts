import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('unset and empty settings take their defaults', () => {
  expect(readSettings({ PORT: '', PUBLIC_URL: ' ', DATABASE_URL: '' })).toEqual({
    port: 8080,
    dataDir: expect.stringContaining('community-kitchen-orders'),
    trustProxy: [],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['HOST', 'http://kitchen.test'],
  ['DATABASE_URL', 'mysql://cook:hunter2@db.test/kitchen'],
  ['PUBLIC_URL', 'kitchen.test'],
  ['PUBLIC_URL', 'ftp://kitchen.test'],
  ['PUBLIC_URL', 'https://kitchen.test/orders'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('%s=%s is refused in one line that names the setting and not its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must [^\n;]+$`));
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

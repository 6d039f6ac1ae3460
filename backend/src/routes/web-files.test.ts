import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { expect, test } from 'vitest';

import { apiClient, outcome } from '../testing';
import { emptyServer, storageForTest } from '../testing/for-vitest';

const BUNDLE = `app/_expo/static/js/web/entry-${'0a'.repeat(16)}.js`;
const FONT = `app/assets/_node_modules/@fonts/Kanit.${'1b'.repeat(16)}.ttf`;

/** Each file holds its own path. */
async function serving() {
  const folder = (await storageForTest('file')).env.DATA_DIR;
  const files = [
    'app/index.html',
    BUNDLE,
    `${BUNDLE}.br`,
    FONT,
    'tracking/live.js',
    '../beside.txt',
  ];
  for (const file of files) {
    const path = join(folder, 'public', file);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, file);
  }
  const { url } = await emptyServer({ publicDir: join(folder, 'public') });
  return (path: string, headers = {}) => apiClient(url, undefined, headers).get(path);
}

test('the root leads to the app with its query, and each screen is index.html', async () => {
  const get = await serving();
  expect((await get('/?setup_code=ABC')).headers.location).toBe('/app/?setup_code=ABC');
  expect((await get('/app')).headers.location).toBe('/app/');
  for (const path of ['/app/', '/app/admin/staff', '/app/pickup?number=1.5']) {
    expect(await get(path)).toMatchObject({ status: 200, body: 'app/index.html' });
  }
});

test('hashed files are kept for good, and the rest are revalidated', async () => {
  const get = await serving();
  for (const file of [BUNDLE, FONT]) {
    expect((await get(`/${file}`)).headers['cache-control']).toMatch(/max-age=31536000, immutable/);
  }
  for (const path of ['/app/', '/tracking/live.js']) {
    const { headers } = await get(path);
    expect(headers['cache-control']).toBe('public, max-age=0');
    expect((await get(path, { 'if-none-match': headers.etag })).status).toBe(304);
  }
});

test("the build's compressed copy is sent to a browser that takes it", async () => {
  const get = await serving();
  expect(await get(`/${BUNDLE}`, { 'accept-encoding': 'gzip, br' })).toMatchObject({
    body: `${BUNDLE}.br`,
    headers: { 'content-encoding': 'br', 'content-type': expect.stringContaining('javascript') },
  });
});

test('a missing file is not found, and is never cached or passed off as the app', async () => {
  const get = await serving();
  for (const path of [
    `/${BUNDLE.replace('0a', 'ff')}`,
    '/tracking/',
    '/app/..%2f..%2fbeside.txt',
    '/tracking/../../beside.txt',
  ]) {
    const reply = await get(path);
    expect([outcome(reply), reply.headers['cache-control']]).toEqual(['404 not_found', 'no-store']);
  }
});

// The hosting page as a test: the packed server, installed in an empty folder, behind a real Caddy.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';

import { Agent, setGlobalDispatcher } from 'undici';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { name, version } from '../package.json';
import { DEMO_STAFF } from '../scripts/demo/data';
import { fillDemoKitchen } from '../scripts/demo/fill';
import { caller, signIn } from '../scripts/lib/api';
import { launchChromium } from '../scripts/lib/chromium';
import { fromRoot, ROOT } from '../scripts/lib/paths';
import { startCaddy } from './testing/caddy';
import { freePort, startProcess } from './testing/processes';

const exec = promisify(execFile);
const folder = fs.mkdtempSync(path.join(tmpdir(), 'kitchen-hosting-'));
const command = path.join(folder, 'node_modules/.bin', name);
let url, options, server, caddy, browser, snapshot;

const startServer = () => startProcess(command, [], options, /https:\/\/127/);
const cli = async (...args) => (await exec(command, args, options)).stdout;

async function openPage(address) {
  const page = await browser.newPage({ ignoreHTTPSErrors: true });
  onTestFinished(() => page.close());
  await page.goto(address);
  return page;
}

beforeAll(async () => {
  await exec('npm', ['pack', '--pack-destination', folder], { cwd: ROOT });
  fs.writeFileSync(`${folder}/package.json`, '{ "allowScripts": { "better-sqlite3": true } }');
  await exec('npm', ['install', `./${name}-${version}.tgz`], { cwd: folder });

  url = `https://127.0.0.1:${await freePort()}`;
  const env = {
    ...parseEnv(fs.readFileSync(fromRoot('infra/kitchen.env'), 'utf8')),
    PATH: process.env.PATH,
    PUBLIC_URL: url,
    PORT: String(await freePort()),
    DATA_DIR: path.join(folder, 'data'),
  };
  options = { cwd: tmpdir(), env };
  server = await startServer();
  caddy = await startCaddy({ folder, url, upstream: `127.0.0.1:${env.PORT}` });
  setGlobalDispatcher(new Agent({ connect: { ca: caddy.ca } }));
  browser = await launchChromium();

  await expect(fillDemoKitchen(url)).rejects.toThrow('setup_code_needed');
  const [, setupCode] = server.output().match(/Setup code: (\S+)/);
  snapshot = await fillDemoKitchen(url, { setupCode });
});

afterAll(async () => {
  await browser?.close();
  await Promise.all([server?.stop(), caddy?.stop()]);
  fs.rmSync(folder, { recursive: true });
});

test('the package has its command, and none of the build tools', async () => {
  expect(await cli('--version')).toContain(version);
  expect(await cli('--help')).toMatch(/reset-pin/);
  const installed = fs.readdirSync(path.join(folder, 'node_modules'));
  expect(installed.filter((one) => /^@?(expo(-|$)|metro|react|esbuild|tsx)/.test(one))).toEqual([]);
});

test('a volunteer signs in to the staff app over HTTPS, and gets a live board', async () => {
  const { name, pin } = DEMO_STAFF.station;
  const page = await openPage(url);
  await page.getByTestId(`staff-${name}`).click();
  for (const key of [...pin, 'enter']) await page.getByTestId(`key-${key}`).click();
  await page.getByTestId('station-Curry').click();
  await expect.poll(() => page.getByTestId('card-5').innerText()).toContain('Rajma');
});

test('an order goes from Counter to Picked up, and both sockets follow it', async () => {
  const { token, call } = await signIn(url, DEMO_STAFF.admin);
  const { seq, items, public_url } = await call('/day/snapshot');
  expect(public_url).toBe(url);

  const board = new WebSocket(`${url}/ws`, { ca: caddy.ca });
  onTestFinished(() => board.terminate());
  const heard = [];
  board.on('message', (data) => heard.push(JSON.parse(data).order?.status));
  await once(board, 'open');
  board.send(JSON.stringify({ type: 'subscribe', token, after: seq }));

  const lines = items
    .filter((item) => ['Rajma', 'Roti'].includes(item.name))
    .map((item) => ({ day_item_id: item.id, qty: 1 }));
  const order = await call('/orders', { lines });
  const phone = await openPage(`${public_url}/track/${order.track_token}`);
  const text = () => phone.locator('main').innerText();
  await expect.poll(text).toMatch(/Being prepared.*updates by itself/s);

  for (const [index, state] of ['Partly collected', 'Picked up'].entries()) {
    await call(`/orders/${order.id}/parts/${order.parts[index].station_id}/collect`, {});
    await expect.poll(() => phone.title()).toContain(state);
  }
  await expect
    .poll(() => heard.filter(Boolean))
    .toEqual(['being_prepared', 'partly_collected', 'picked_up']);
});

test("a customer's page rides out a restart, and no log holds its link", async () => {
  const { track_token } = snapshot.orders.at(-1);
  const phone = await openPage(`${url}/track/${track_token}`);
  const text = () => phone.locator('main').innerText();
  await expect.poll(text).toContain('updates by itself');

  expect(await server.stop()).toBe(0);
  await expect.poll(text).toContain('Reconnecting');
  await expect(caller(url)(`/track/${track_token}`)).rejects.toThrow('502');
  await expect.poll(caddy.output).toContain('"status":502');
  expect(server.output() + caddy.output()).not.toContain(track_token);

  server = await startServer();
  await expect.poll(text).toContain('updates by itself');
});

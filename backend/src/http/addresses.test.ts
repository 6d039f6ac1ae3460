import { expect, test } from 'vitest';

import { isLoopback, reachableUrl, type Interfaces } from './addresses';

const v4 = (address: string, internal = false) => [{ family: 'IPv4', address, internal }];
const LAPTOP = {
  lo: v4('127.0.0.1', true),
  docker0: v4('172.17.0.1'),
  eth0: v4('169.254.3.4'),
  wlan0: v4('192.168.1.20'),
} as unknown as Interfaces;

test.each([
  ['localhost:8080', '::', 'http://192.168.1.20:8080'],
  ['[::1]:8080', '0.0.0.0', 'http://192.168.1.20:8080'],
  ['127.0.0.1:8080', '127.0.0.1', 'http://127.0.0.1:8080'],
  ['kitchen.local:8080', '::', 'http://kitchen.local:8080'],
  ['10.0.0.5', '::', 'http://10.0.0.5'],
  ['localhost:8080', '10.0.0.5', 'http://10.0.0.5:8080'],
  ['not a host', '127.0.0.1', 'http://127.0.0.1:8080'],
])('reached as %s while listening on %s, a QR leads to %s', (host, address, expected) => {
  expect(reachableUrl({ protocol: 'http', host }, { address, port: 8080 }, LAPTOP)).toBe(expected);
});

test('with no network, a QR keeps the address that was used', () => {
  const used = { protocol: 'http', host: 'localhost:8080' };
  expect(reachableUrl(used, { address: '::', port: 8080 }, {})).toBe('http://localhost:8080');
});

test('loopback is told from the network in each way of writing it', () => {
  const own = ['127.0.0.1', '127.8.0.1', '::1', '::ffff:127.0.0.1', 'localhost'];
  const others = ['192.168.1.20', '::ffff:192.168.1.20', 'fe80::1', '127.0.0.1.test', ''];
  expect([...own, ...others].filter(isLoopback)).toEqual(own);
});

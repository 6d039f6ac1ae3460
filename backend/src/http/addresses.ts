import { BlockList, isIP, isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const EVERY_INTERFACE = ['0.0.0.0', '::'];

/** Containers, virtual machines and VPNs: no phone in the hall can reach these. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|tun|utun|tap|tailscale|wg|zt)/i;

export type Interfaces = ReturnType<typeof networkInterfaces>;
type Listening = Pick<AddressInfo, 'address' | 'port'>;

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  if (!isIP(bare)) return bare === 'localhost' || bare.endsWith('.localhost');
  return LOOPBACK.check(bare, isIPv6(bare) ? 'ipv6' : 'ipv4');
}

/** The IPv6 wildcard takes IPv4 too, but can't be bound where IPv6 is switched off. */
export function everyInterface(): string {
  const all = Object.values(networkInterfaces()).flat();
  return all.some((entry) => entry?.family === 'IPv6') ? '::' : '0.0.0.0';
}

const httpUrl = (host: string, port: number) =>
  new URL(`http://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;

/** Where the server's own machine reaches it. */
export function localUrl({ address, port }: Listening): string {
  return httpUrl(EVERY_INTERFACE.includes(address) ? 'localhost' : address, port);
}

/** Where other devices on the network reach it, if they can. */
export function lanUrl(
  { address, port }: Listening,
  interfaces: Interfaces = networkInterfaces(),
): string | undefined {
  if (isLoopback(address)) return undefined;
  if (!EVERY_INTERFACE.includes(address)) return httpUrl(address, port);
  const [lan] = Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL.test(a)) - Number(VIRTUAL.test(b)))
    .flatMap(([, entries]) => entries ?? [])
    .filter((one) => one.family === 'IPv4' && !one.internal && !one.address.startsWith('169.254.'));
  return lan && httpUrl(lan.address, port);
}

/** The address for QR codes when PUBLIC_URL is unset. */
export function reachableUrl(
  used: { protocol: string; host: string },
  listening: Listening,
  interfaces?: Interfaces,
): string {
  const url = URL.parse(`${used.protocol === 'https' ? 'https' : 'http'}://${used.host}`);
  if (url && !isLoopback(url.hostname) && url.hostname !== '0.0.0.0') return url.origin;
  return lanUrl(listening, interfaces) ?? url?.origin ?? localUrl(listening);
}

import { resolve } from 'node:path';

import envPaths from 'env-paths';
import * as z from 'zod';

import { OperatorError } from './errors';

export const IN_MEMORY = ':memory:';

const PORT_RULE = 'must be a whole number from 0 to 65535';
const ORIGIN_RULE = 'must be an address with no path, such as https://kitchen.example.org';

const origin = z
  .url({ protocol: /^https?$/, error: ORIGIN_RULE })
  .transform((typed) => new URL(typed))
  .refine((url) => url.href === `${url.origin}/`, ORIGIN_RULE)
  .transform((url) => url.origin);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const Environment = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine((port) => port <= 65535, PORT_RULE)
    .default(8080),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .optional(),
  DATA_DIR: z.string().default(() => envPaths('community-kitchen-orders', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^(:memory:$|postgres(ql)?:\/\/)/, 'must start with postgres://, or be :memory:')
    .optional(),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success && !entry.endsWith('/0')),
      "must list the proxies' IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    )
    .default([]),
  DEV_ORIGIN: origin.optional(),
});

export interface Settings {
  port: number;
  /** Unset: all interfaces. */
  host?: string;
  dataDir: string;
  databaseUrl?: string;
  publicUrl?: string;
  trustProxy: string[];
  /** The Expo dev server, which is the only other origin that a browser may call from. */
  devOrigin?: string;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // Compose files and systemd units pass an unset value as an empty one.
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = Environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new OperatorError(problems.join('; '));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    devOrigin: data.DEV_ORIGIN,
  };
}

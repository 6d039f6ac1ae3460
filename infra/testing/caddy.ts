import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fromRoot } from '../../scripts/lib/paths';
import { startProcess } from './processes';

/** The shipped Caddyfile, confined to loopback, with certificates from Caddy's own authority. */
export async function startCaddy({ folder, url, upstream }) {
  const env = {
    PATH: process.env.PATH,
    HOME: folder,
    XDG_DATA_HOME: folder,
    XDG_CONFIG_HOME: folder,
    KITCHEN_DOMAIN: url,
    KITCHEN_UPSTREAM: upstream,
  };
  const adapted = execFileSync('caddy', ['adapt', '--config', fromRoot('infra/Caddyfile')], {
    env,
  });
  const config = JSON.parse(adapted.toString());
  config.admin = { disabled: true };
  config.apps.pki = { certificate_authorities: { local: { install_trust: false } } };
  config.apps.tls = { automation: { policies: [{ issuers: [{ module: 'internal' }] }] } };
  Object.assign(config.apps.http.servers.srv0, {
    listen: [new URL(url).host],
    automatic_https: { disable_redirects: true },
  });
  const file = path.join(folder, 'caddy.json');
  writeFileSync(file, JSON.stringify(config));

  const ready = /certificate obtained successfully/;
  const caddy = await startProcess('caddy', ['run', '--config', file], { env }, ready);
  return { ...caddy, ca: readFileSync(path.join(folder, 'caddy/pki/authorities/local/root.crt')) };
}

import { existsSync } from 'node:fs';

import { chromium, type Browser } from 'playwright-core';
import which from 'which';

import { aptInstall, canUseApt, runTool } from './tools';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string | undefined {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH: there is no file ${chosen}`);
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }));
  return [chosen, ...onPath, chromium.executablePath()]
    .filter((file) => file != null)
    .find((file) => existsSync(file));
}

/** The path of a Chromium, which is installed first if the machine has none. */
export function ensureChromium(): string {
  const found = findChromium();
  if (found) return found;

  console.log('Installing Chromium for the browser tests…');
  // Ubuntu's package is only a pointer to a snap, which a container cannot run.
  if (canUseApt() && !existsSync('/etc/lsb-release')) aptInstall('chromium');
  else runTool('playwright-core', ['install', 'chromium', ...(canUseApt() ? ['--with-deps'] : [])]);

  const installed = findChromium();
  if (!installed) throw new Error('Install Chromium or Chrome, and set CHROMIUM_PATH to it.');
  return installed;
}

/** A headless browser that calls nobody of its own accord. */
export function launchChromium(args: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: ensureChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      ...args,
    ],
  });
}

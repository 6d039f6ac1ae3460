import { onTestFinished } from 'vitest';

import { startProxy } from '../../backend/src/testing';

/** A proxy to the server for one device, until the test ends. */
export async function badWifi(url: string) {
  const wifi = await startProxy(url);
  onTestFinished(() => wifi.close());
  return wifi;
}

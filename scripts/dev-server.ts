// The server as `npm run dev` runs it: from source, with the staff app left to Expo.
import { readSettings, startServer } from '@kitchen/backend';

import { fromRoot } from './lib/paths';

const settings = readSettings(process.env);
const { url, setupCode } = await startServer({ settings, publicDir: fromRoot('dist/dev') });
console.log(`API: ${url}`);
console.log(`Staff app: ${settings.devOrigin}/${setupCode ? `?setup_code=${setupCode}` : ''}`);

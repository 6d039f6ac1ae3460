import { globSync } from 'tinyglobby';

import { buildStale } from './build/build-stale';
import { ensureChromium } from './lib/chromium';
import { fromRoot } from './lib/paths';
import { runTool } from './lib/tools';

process.env.CHROMIUM_PATH = ensureChromium();
process.env.HOST = '127.0.0.1';
await buildStale();

const filters = process.argv.slice(2);
runTool('vitest', ['run', ...filters]);

const cwd = fromRoot('mobile');
const native = globSync('**/*.native.test.tsx', { cwd, ignore: '**/node_modules/**' });
if (filters.length === 0 && native.length > 0) runTool('jest', [], { cwd });

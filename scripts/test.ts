import { buildStale } from './build/build-stale';
import { ensureChromium } from './lib/chromium';
import { fromRoot } from './lib/paths';
import { runTool } from './lib/tools';

process.env.CHROMIUM_PATH = ensureChromium();
process.env.HOST = '127.0.0.1';
await buildStale();

const filters = process.argv.slice(2);
// Jest runs the native rendering tests, and Vitest all the others.
const isNative = (filter: string) => filter.includes('native.test');
const others = filters.filter((filter) => !isNative(filter));
const native = filters.filter(isNative);

if (filters.length === 0 || others.length > 0) runTool('vitest', ['run', ...others]);
if (filters.length === 0 || native.length > 0) runTool('jest', native, { cwd: fromRoot('mobile') });

import { buildStale } from './build/build-stale';

await buildStale(process.argv.slice(2));

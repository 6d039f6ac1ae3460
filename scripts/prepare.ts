// npm runs this before it packs the project or installs it from a git URL, and both need a build.
// It also runs it after an install in this checkout, which should not wait for one.
import { realpathSync } from 'node:fs';

import { buildStale } from './build/build-stale';
import { ROOT } from './lib/paths';

const { npm_command: command = '', npm_config_local_prefix: project = ROOT } = process.env;
const packing = ['pack', 'publish'].includes(command);
if (packing || realpathSync(project) !== ROOT) await buildStale();

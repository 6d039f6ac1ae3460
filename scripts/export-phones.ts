// Bundles the app for both phones. It needs no SDK, and catches imports that only the web accepts.
import { fromRoot } from './lib/paths';
import { expoOptions, runTool } from './lib/tools';

const platforms = ['--platform', 'ios', '--platform', 'android'];
// The Hermes compiler for Linux is built for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const output = ['--output-dir', fromRoot('dist/phones')];
runTool('expo', ['export', ...platforms, ...bytecode, ...output], expoOptions({ CI: '1' }));

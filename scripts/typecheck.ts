import { run, toolPath } from './lib/tools';

for (const project of ['core', 'tracking', 'backend', 'mobile', '.']) {
  run(process.execPath, [toolPath('typescript', 'tsc'), '--project', project]);
}

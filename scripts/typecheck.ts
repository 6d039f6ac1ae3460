import { expoOptions, run, runTool, toolPath } from './lib/tools';

// Writes the types of the app's routes, so that a link to no screen is an error.
runTool('expo', ['customize', 'tsconfig.json'], {
  ...expoOptions({ CI: '1' }),
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const project of ['core', 'tracking', 'backend', 'mobile', '.']) {
  run(process.execPath, [toolPath('typescript', 'tsc'), '--project', project]);
}

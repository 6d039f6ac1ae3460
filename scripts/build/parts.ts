import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../../package.json';
import { fromRoot, ROOT } from '../lib/paths';
import { expoOptions, runTool } from '../lib/tools';
import { precompress } from './precompress';

export interface Part {
  title: string;
  /** Globs from the root, beyond those that every part depends on. */
  sources: string[];
  /** The file whose absence means that the part is not built. */
  output: string;
  build: (output: string) => Promise<unknown>;
}

const server: Part = {
  title: 'the server',
  sources: ['backend/src', 'tracking/src'],
  output: 'dist/cli.js',
  build: (outfile) =>
    build({
      absWorkingDir: ROOT,
      entryPoints: ['backend/src/cli/main.ts'],
      outfile,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // The package depends only on what cannot be bundled: the native modules.
      external: [...Object.keys(dependencies), 'pg-native'],
      // The bundled CommonJS libraries require Node's own modules.
      banner: {
        js: `import { createRequire as makeRequire } from 'node:module';\nconst require = makeRequire(import.meta.url);`,
      },
    }),
};

const tracking: Part = {
  title: 'the tracking page',
  sources: ['tracking/src'],
  output: 'dist/public/tracking/live.js',
  async build(outfile) {
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['tracking/src/live.tsx'],
      outfile,
      bundle: true,
      minify: true,
      // Customers bring whatever phone they have.
      target: 'es2017',
    });
    await precompress(path.dirname(outfile));
  },
};

const app: Part = {
  title: 'the staff web app (the first time takes a minute or two)',
  sources: ['mobile/{app,src,assets,public}/**', 'mobile/*.{js,json}', 'mobile/app.config.ts'],
  output: 'dist/public/app/index.html',
  async build(page) {
    // Built aside, so that a running server keeps the old app until the new one is whole.
    const next = fromRoot('dist/.next-app');
    runTool('expo', ['export', '--platform', 'web', '--output-dir', next], {
      ...expoOptions({ KITCHEN_WEB_PATH: '/app', NODE_ENV: 'production', CI: '1' }),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await precompress(next);
    rmSync(path.dirname(page), { recursive: true, force: true });
    renameSync(next, path.dirname(page));
  },
};

export const PARTS = { server, tracking, app };

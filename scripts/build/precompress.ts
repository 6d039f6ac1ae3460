import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { glob } from 'tinyglobby';

// Quality 11 takes twenty times as long, on every rebuild, for a few percent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes `.br` and `.gz` beside each text file and font, so that the server compresses none. */
export async function precompress(folder: string): Promise<void> {
  const pattern = '**/*.{js,css,html,json,webmanifest,svg,ico,ttf}';
  const files = await glob(pattern, { cwd: folder, absolute: true, dot: true });
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await Promise.all([
        promisify(brotliCompress)(bytes, BROTLI).then((br) => writeFile(`${file}.br`, br)),
        promisify(gzip)(bytes, { level: 9 }).then((gz) => writeFile(`${file}.gz`, gz)),
      ]);
    }),
  );
}

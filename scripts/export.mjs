import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ROOT, run } from './shell.mjs';

/**
 * Bundles the Expo app in `project`. The web build talks to the server that serves it, so it names none.
 * A native bundle made here is only measured.
 */
export function exportApp(project, platform, out) {
  return run('expo', ['export', '--platform', platform, '--output-dir', out], {
    cwd: join(ROOT, project),
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: platform === 'web' ? '' : 'https://crew.example.com' },
  });
}

export async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names
      .filter((name) => /\.(js|css|html|wasm)$/.test(name))
      .map(async (name) => {
        const bytes = await readFile(join(folder, name));
        const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
        await writeFile(join(folder, `${name}.br`), await promisify(brotliCompress)(bytes, { params }));
        await writeFile(join(folder, `${name}.gz`), await promisify(gzip)(bytes));
      }),
  );
}

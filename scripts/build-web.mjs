// Builds the app's web version into dist/web.
import { execFileSync } from 'node:child_process';
import { copyFile, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { addServiceWorker } from './service-worker.mjs';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = join(root, 'mobile');
const target = join(root, 'dist', 'web');
// Built aside, so a failed build leaves the last good one in place.
const out = `${target}.next`;
const require = createRequire(join(mobile, 'package.json'));

function exportApp() {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', out],
    {
      cwd: mobile,
      stdio: 'inherit',
      // The web build always talks to the server that serves it.
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    },
  );
}

/** The scanner's decoder, from the very copy of zxing-wasm that the bundle was built with. */
async function copyDecoder() {
  const name = 'zxing_reader.wasm';
  const wasm = createRequire(require.resolve('barcode-detector')).resolve(`zxing-wasm/reader/${name}`);
  await copyFile(wasm, join(out, name));
}

async function precompress() {
  const names = (await readdir(out, { recursive: true })).filter((name) =>
    /\.(js|css|html|ttf|wasm)$/.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const bytes = await readFile(join(out, name));
      const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
      await writeFile(join(out, `${name}.br`), await promisify(brotliCompress)(bytes, { params }));
      await writeFile(join(out, `${name}.gz`), await promisify(gzip)(bytes));
    }),
  );
}

exportApp();
await copyDecoder();
await addServiceWorker(out);
await precompress();
await rm(target, { recursive: true, force: true });
await rename(out, target);

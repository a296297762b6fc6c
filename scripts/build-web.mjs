// Builds the app's web version into dist/web.
import { copyFile, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { exportApp, precompress } from './export.mjs';
import { addServiceWorker } from './service-worker.mjs';
import { ROOT } from './shell.mjs';

const target = join(ROOT, 'dist', 'web');
// Built aside, so a failed build leaves the last good one in place.
const out = `${target}.next`;

/** The scanner's decoder, from the very copy of zxing-wasm that the bundle was built with. */
async function copyDecoder() {
  const name = 'zxing_reader.wasm';
  const detector = createRequire(join(ROOT, 'mobile', 'package.json')).resolve('barcode-detector');
  await copyFile(createRequire(detector).resolve(`zxing-wasm/reader/${name}`), join(out, name));
}

await exportApp('mobile', 'web', out);
await copyDecoder();
await addServiceWorker(out);
await precompress(out);
await rm(target, { recursive: true, force: true });
await rename(out, target);

// Retakes the README's screenshots, in docs/images.
import { findChromium } from './chromium.mjs';
import { ready } from './ready.mjs';
import { main, run } from './shell.mjs';

await main(async () => {
  await ready();
  await run('node', ['--import', 'tsx', 'e2e/screenshots.ts'], {
    env: { CHROMIUM_PATH: await findChromium() },
  });
});

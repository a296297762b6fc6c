import { join } from 'node:path';
import { findChromium } from './chromium.mjs';
import { buildServer, buildWeb, install } from './ready.mjs';
import { announce, main, ROOT, run } from './shell.mjs';

const TYPED_FOLDERS = ['domain', 'server', 'mobile', 'bench'];

await main(async () => {
  await install();

  announce('Lint and formatting');
  await Promise.all([run('eslint', ['.', '--max-warnings=0']), run('prettier', ['--check', '.'])]);

  announce('Types');
  // Writes the routes' types, so that a link to a missing screen fails to compile.
  await run('expo', ['customize', 'tsconfig.json'], {
    cwd: join(ROOT, 'mobile'),
    env: { EXPO_OFFLINE: '1' },
  });
  await Promise.all(TYPED_FOLDERS.map((folder) => run('tsc', ['-p', folder])));

  announce('Rules, server and sync');
  await run('vitest', ['run']);

  announce('The app under the iOS and Android presets');
  await run('npm', ['test', '-w', 'mobile']);

  await buildServer();
  await buildWeb();
  const env = { CHROMIUM_PATH: await findChromium() };
  announce('The app in Chromium');
  await run('playwright', ['test'], { env });
});

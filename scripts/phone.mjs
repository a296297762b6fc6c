// Runs the demo on the local network, and Expo's dev server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ready } from './ready.mjs';
import { announce, main, ROOT, run } from './shell.mjs';

function demoAddress() {
  if (process.env.PUBLIC_URL) return new URL(process.env.PUBLIC_URL);
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!network)
    throw new Error('Join the phone’s network, or set PUBLIC_URL to the address that it should use');
  return new URL(`http://${network.address}:${process.env.PORT || 3000}`);
}

await main(async () => {
  const { origin, hostname } = demoAddress();
  await ready();
  const demo = spawn(process.execPath, ['dist/cli.js', 'demo'], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, HOST: process.env.HOST || '0.0.0.0', PUBLIC_URL: origin },
  });
  const stopExpo = new AbortController();
  process.on('exit', () => {
    demo.kill();
    stopExpo.abort();
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  demo.stdout.pipe(process.stdout);
  await new Promise((resolve, reject) => {
    demo.stdout.on('data', (text) => text.includes(origin) && resolve());
    demo.on('exit', () => reject(new Error('The demo did not start')));
  });

  announce('Anyone on this network can open the demo. Scan the code below with Expo Go.');
  await run('expo', ['start', ...process.argv.slice(2)], {
    cwd: join(ROOT, 'mobile'),
    env: {
      EXPO_PUBLIC_API_URL: origin,
      REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      // Expo would otherwise rewrite files in the checkout.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
    signal: stopExpo.signal,
  });
  process.exit();
});

import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Adds sw.js to a web build, so that the app starts with no server. It holds the app's files and nothing from /api. */
export async function addServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: join(folder, 'sw.js'),
    // The barcode decoder is left out: pairing needs a connection anyway.
    globPatterns: ['**/*.{html,js,css,woff2,png,ico}', 'manifest.json'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    // These names hold a hash, so the copies that the page has just loaded will do.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    // A new release installs behind the running one, and is there at the next start.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

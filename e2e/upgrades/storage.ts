import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { visit } from '../support/network';

/** All that one browser held after using 0.1.0. */
interface Stored {
  /** By the phone's own clock, which differed from the server’s. */
  now: string;
  cookies: { name: string; value: string; path: string }[];
  localStorage: Record<string, string>;
  /** The unsent JPEGs in IndexedDB, in base64, by photo id. */
  photos: Record<string, string>;
}

export function readStored(name: 'installer' | 'manager'): Stored {
  return JSON.parse(readFileSync(new URL(`0.1.0/${name}.json`, import.meta.url), 'utf8'));
}

/** Leaves the app, and puts the browser's storage and clock as the release left them. */
export async function loadStored(page: Page, stored: Stored) {
  await visit(page, '/api/health');
  await page.clock.setSystemTime(stored.now);
  const domain = new URL(page.url()).hostname;
  await page.context().addCookies(stored.cookies.map((cookie) => ({ ...cookie, domain, httpOnly: true })));
  await page.evaluate(async ({ localStorage: records, photos }) => {
    const finished = (request: IDBOpenDBRequest) =>
      new Promise<IDBDatabase>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    // Today's app has run here already, and may have noted that there was nothing to migrate.
    localStorage.clear();
    for (const { name } of await indexedDB.databases()) await finished(indexedDB.deleteDatabase(name!));

    for (const [key, value] of Object.entries(records)) localStorage.setItem(key, value);
    const opening = indexedDB.open('unsent-photos');
    opening.onupgradeneeded = () => {
      const files = opening.result.createObjectStore('files');
      for (const [id, base64] of Object.entries(photos)) {
        const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        files.put(new Blob([bytes], { type: 'image/jpeg' }), id);
      }
    };
    (await finished(opening)).close();
  }, stored);
}

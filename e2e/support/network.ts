// The only place that cuts, restores or reloads a page. Each step first lets what is on its way arrive.
import { expect, type Page, type Request } from '@playwright/test';
import { text } from './app';

const inFlight = new WeakMap<Page, Set<Request>>();
const offline = new WeakSet<Page>();

const offlineBanner = (page: Page) => text(page, /You’re offline/);

/** Call it before the page's first request. */
export async function watchRequests(page: Page) {
  const requests = new Set<Request>();
  inFlight.set(page, requests);
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  // Chromium may never report the end of a reply that is left unread, or of one whose document is gone.
  page.on('response', (reply) => reply.url().endsWith('/api/health') && requests.delete(reply.request()));
  await page.exposeFunction('onNewDocument', () => requests.clear());
  await page.addInitScript('onNewDocument()');
}

/** Waits until the page has no request on its way. One that the test holds must be let go first. */
export async function settle(page: Page) {
  const pending = async () => {
    // The round trip brings word of every request that the page has made so far.
    await page.evaluate('0');
    return [...inFlight.get(page)!].map((request) => request.url());
  };
  await expect.poll(pending, { message: 'Requests on their way', intervals: [25] }).toEqual([]);
}

/** Chromium gives a departing page its connection back, and the app sends all that it has as it is hidden. */
async function beforeLeaving(page: Page) {
  await settle(page);
  if (!offline.has(page)) return;
  await page.evaluate(() => {
    window.fetch = () => Promise.reject(new TypeError('Failed to fetch'));
    XMLHttpRequest.prototype.send = () => undefined;
  });
}

/** Loads the app afresh at a path or a link. */
export async function visit(page: Page, address: string) {
  await beforeLeaving(page);
  return page.goto(address);
}

export async function reload(page: Page) {
  await beforeLeaving(page);
  await page.reload();
}

/** From a signed-in screen. Ends when the app has noticed. */
export async function goOffline(page: Page) {
  await settle(page);
  await page.context().setOffline(true);
  offline.add(page);
  await settle(page);
  await expect(offlineBanner(page)).toBeVisible();
}

/** Ends when the app has noticed. */
export async function goOnline(page: Page) {
  await settle(page);
  await page.context().setOffline(false);
  offline.delete(page);
  await expect(offlineBanner(page)).toBeHidden();
}

/** Runs the app's timers ahead, on a phone with `movableClock`. A request on its way would time out. */
export async function skipAhead(page: Page, ms: number) {
  await settle(page);
  await page.clock.runFor(ms);
}

/** Stops the app's timers, on a phone with `movableClock`. From then on only `skipAhead` runs them. */
export async function stopClock(page: Page) {
  await settle(page);
  // The clock can only stop at a later time, and no test lasts this long.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 600_000);
  await settle(page);
}

/** Call it before the socket opens, which is soon after sign-in. Resolves once events can arrive. */
export function socketConnected(page: Page) {
  return new Promise<void>((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
    );
  });
}

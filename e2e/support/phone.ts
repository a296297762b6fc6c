import { type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { PASSWORD } from '../../server/src/testing/crew';
import { heading } from './app';
import { settle, watchRequests } from './network';
import { recordToasts } from './toast';

export interface Member {
  email: string;
}

export interface PhoneOptions extends Omit<BrowserContextOptions, 'serviceWorkers'> {
  /** Has the service worker in charge from the start, so that the app can load with no server. */
  installed?: boolean;
  /** Allows `skipAhead`. */
  movableClock?: boolean;
}

/** Leaves what the sign-in form would: the cookie and the stored account. Ends on Today, with its jobs. */
async function openSignedIn(page: Page, { email }: Member) {
  const reply = await page.request.post('/api/auth/login', {
    data: { email, password: PASSWORD },
    headers: { 'X-Session-Cookie': '1' },
    failOnStatusCode: true,
  });
  const { member, organization } = await reply.json();
  const seed = await page.addInitScript(
    (account) => localStorage.setItem('v1/device/account', account),
    JSON.stringify({ member, organization }),
  );
  await Promise.all([page.waitForResponse('/api/sync'), page.goto('/')]);
  await seed.dispose();
  await expect(heading(page, 'Today')).toBeVisible();
}

/** Opens the app, and ends when it has nothing left to fetch. */
export async function openApp(context: BrowserContext, member: Member | undefined, options: PhoneOptions) {
  const page = await context.newPage();
  await Promise.all([watchRequests(page), recordToasts(page), options.movableClock && page.clock.install()]);
  await (member ? openSignedIn(page, member) : page.goto('/'));
  if (options.installed)
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await settle(page);
  return page;
}

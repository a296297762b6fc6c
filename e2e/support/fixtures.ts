import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { createCrew, type Crew } from '../../server/src/testing/crew';
import { startTestServer, type TestServer, type TestServerOptions } from '../../server/src/testing/server';
import { signIn } from './app';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** Console errors that the test provokes on purpose, such as failed requests while offline. */
  expectedErrors: RegExp | undefined;
  server: TestServer;
  crew: Crew;
  /** Another browser with storage of its own; given a member, it is signed in and on Today. */
  phone: (member?: { email: string }, options?: BrowserContextOptions) => Promise<Page>;
}

/** Chromium logs every refused or failed request as an error. */
export const FAILED_REQUESTS = /Failed to load resource|WebSocket connection/;

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  expectedErrors: [undefined, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ web: true, ...serverOptions });
    await use(server);
    await server.stop();
  },
  crew: async ({ server }, use) => use(await createCrew(server)),
  // Every test fails on a console error, and on any request that leaves loopback.
  phone: async ({ browser, server, expectedErrors }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    const checkAddress = (address: string) => {
      const { protocol, hostname } = new URL(address);
      if (/^(http|ws)/.test(protocol) && hostname !== '127.0.0.1') faults.push(`Left loopback: ${address}`);
    };
    await use(async (who, options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('request', (request) => checkAddress(request.url()));
      context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
      context.on('console', (message) => {
        if (message.type() !== 'error' || expectedErrors?.test(message.text())) return;
        faults.push(`Console: ${message.text()} (${message.location().url})`);
      });
      const page = await context.newPage();
      page.on('websocket', (socket) => checkAddress(socket.url()));
      await page.goto('/');
      if (who) await signIn(page, who.email);
      return page;
    });
    const seen = [...faults];
    await Promise.all(contexts.map((context) => context.close()));
    expect(seen).toEqual([]);
  },
});

export { expect };

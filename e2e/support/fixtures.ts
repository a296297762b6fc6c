import { todayIn } from '@smart-home/domain/rules/dates';
import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';
import { createCrew, type Crew } from '../../server/src/testing/crew';
import { startTestServer, type TestServer, type TestServerOptions } from '../../server/src/testing/server';
import { settle } from './network';
import { type Member, openApp, type PhoneOptions } from './phone';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** Console errors that the test provokes on purpose, such as failed requests while offline. */
  expectedErrors: RegExp | undefined;
  server: TestServer;
  crew: Crew;
  /** Another browser with storage of its own; given a member, it is signed in and on Today. */
  phone: (member?: Member, options?: PhoneOptions) => Promise<Page>;
  /** Stops the server once no phone is waiting for it, runs `whileDown`, and starts it again. */
  restartServer: TestServer['restart'];
}

/** Chromium logs every refused or failed request as an error. */
export const FAILED_REQUESTS = /Failed to load resource|WebSocket connection/;

const timeZone = 'America/Chicago';
/** The server's clock starts here, so that the crew's day cannot end during a test. */
const midday = () => `${todayIn({ timeZone }, Date.now())}T18:00:00Z`;

/** Notes every console error, uncaught error and request that leaves loopback. */
function watchFaults(context: BrowserContext, faults: string[], expectedErrors?: RegExp) {
  const checkAddress = (address: string) => {
    const { protocol, hostname } = new URL(address);
    if (/^(http|ws)/.test(protocol) && hostname !== '127.0.0.1') faults.push(`Left loopback: ${address}`);
  };
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.type() !== 'error' || expectedErrors?.test(message.text())) return;
    faults.push(`Console: ${message.text()} (${message.location().url})`);
  });
}

async function close(context: BrowserContext) {
  // A route handler that is still at work would throw once its page is gone.
  for (const owner of [context, ...context.pages()]) await owner.unrouteAll({ behavior: 'ignoreErrors' });
  await context.close();
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  expectedErrors: [undefined, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ web: true, now: midday(), ...serverOptions });
    await use(server);
    await server.stop();
  },
  crew: async ({ server }, use) => use(await createCrew(server, { timeZone })),
  // Phones depend on the server, so they close before it stops.
  phone: async ({ browser, server, expectedErrors }, use) => {
    const faults: string[] = [];
    await use(async (member, { installed, movableClock, ...options } = {}) => {
      // Left to itself the service worker installs on a timer, in the middle of whatever the test is doing.
      const serviceWorkers = installed ? 'allow' : 'block';
      const context = await browser.newContext({ baseURL: server.url, ...options, serviceWorkers });
      watchFaults(context, faults, expectedErrors);
      return openApp(context, member, { installed, movableClock });
    });
    const seen = [...faults];
    await Promise.all(browser.contexts().map(close));
    expect(seen).toEqual([]);
  },
  restartServer: ({ browser, server }, use) =>
    use(async (whileDown) => {
      await Promise.all(browser.contexts().flatMap((context) => context.pages().map(settle)));
      await server.restart(whileDown);
    }),
});

export { expect };

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { ApiClient } from '../client/apiClient';
import { type MovableClock, movableClock } from '../clock';
import type { Context } from '../context';
import { type StandIn, startStandIn } from '../platform/standIn';
import { startServer } from '../server';
import type { Settings } from '../settings';
import { scratchDatabase } from './database';

export interface TestServerOptions {
  /** Serves the web build in dist/web, or in the given folder. */
  web?: boolean | string;
  /** Where the clock starts. It keeps running. */
  now?: string | number;
  /** Sign-up is open and the stand-in is the platform, unless this says otherwise. */
  settings?: Partial<Settings>;
}

export interface TestServer {
  url: string;
  settings: Settings;
  /** Shared by the server and the stand-in. */
  clock: MovableClock;
  standIn: StandIn;
  /** Signed in as no one. */
  api: ApiClient;
  /** The running server's own: its `db`, or `background.runAll()` to do periodic work now. */
  readonly context: Context;
  /** Every line logged so far. */
  logs: string[];
  /** Stops the server, runs `whileDown`, and starts it again on the same port and data. */
  restart(whileDown?: () => unknown): Promise<void>;
  stop(): Promise<void>;
}

const WEB_BUILD = fileURLToPath(new URL('../../../dist/web', import.meta.url));

/** A real server on a free loopback port, with data of its own that `stop` deletes. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = movableClock();
  if (options.now !== undefined) clock.set(options.now);
  const standIn = await startStandIn({ now: clock.now });
  const database = await scratchDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'smart-home-test-'));
  const settings: Settings = {
    port: 0,
    host: '127.0.0.1',
    dataDir,
    databaseUrl: database.url,
    platformUrl: standIn.url,
    allowSignup: true,
    ...options.settings,
  };
  const logs: string[] = [];
  const write = (line: string): void => {
    logs.push(line);
    if (JSON.parse(line).level >= 50) process.stderr.write(line);
  };
  const webDir = options.web === true ? WEB_BUILD : options.web || undefined;
  const start = (port: number) =>
    startServer({ ...settings, port }, { now: clock.now, webDir, logStream: { write } });
  let running = await start(settings.port);
  const { url } = running;

  return {
    url,
    settings,
    clock,
    standIn,
    logs,
    api: new ApiClient(url),
    get context() {
      return running.context;
    },
    async restart(whileDown) {
      await running.stop();
      // A whole turn of the event loop, in which `fetch` sees that its pooled connections are closed.
      await setImmediate().then(() => setImmediate());
      await whileDown?.();
      running = await start(Number(new URL(url).port));
    },
    async stop() {
      await running.stop();
      await standIn.stop();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

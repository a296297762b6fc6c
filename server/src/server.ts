import type { Context } from './context';
import { openDatabase } from './db/open';
import { HANDLERS, schedulePeriodicWork } from './features';
import { createApp, serveApi } from './http/app';
import { authenticate } from './http/caller';
import { createThrottle } from './http/throttle';
import { serveWeb } from './http/web';
import { createBackground } from './runtime/background';
import { prepareDataFolder } from './runtime/dataFolder';
import { startRealtime } from './runtime/realtime';
import { keptSecret, secretFrom } from './runtime/secret';
import { createStorageCheck } from './runtime/storageCheck';
import { type Settings, using } from './settings';

export interface ServerOptions {
  now?: () => number;
  /** The folder of the web build. Without it only the API is served. */
  webDir?: string;
  /** Where log lines go; standard output by default. */
  logStream?: { write(line: string): void };
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests and background work in hand, then closes everything. */
  stop(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 10_000;

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { now = Date.now, webDir, logStream } = options;
  const secret = await using('DATA_DIR', async () => {
    prepareDataFolder(settings.dataDir);
    return secretFrom(settings.appSecret ?? (await keptSecret(settings.dataDir)));
  });
  const app = createApp(logStream, settings.trustProxy);
  const { log } = app;
  const db = await using(settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', () =>
    openDatabase(settings, log),
  );
  const context: Context = {
    settings,
    db,
    now,
    secret,
    throttle: createThrottle(),
    log,
    background: createBackground(log),
    checkStorage: createStorageCheck(db, settings.dataDir),
    publicUrl: () => settings.publicUrl ?? app.listeningOrigin,
    realtime: await startRealtime({
      httpServer: app.server,
      databaseUrl: settings.databaseUrl,
      db,
      authenticate: (token) => authenticate(context, token),
      log,
    }),
  };

  async function stop(): Promise<void> {
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    // A connection that was busy when closing began would otherwise be kept alive after its reply.
    const sweep = setInterval(() => {
      context.realtime.dropSockets();
      app.server.closeIdleConnections();
    }, 20);
    await app.close();
    context.realtime.dropSockets();
    clearInterval(sweep);
    clearTimeout(deadline);
    await context.background.stop();
    await context.realtime.close();
    await db.destroy();
  }

  try {
    await serveApi(app, context, HANDLERS);
    if (webDir) await serveWeb(app, webDir);
    await app.ready();
    await using('HOST and PORT', () => app.listen({ host: settings.host, port: settings.port }));
  } catch (error) {
    await stop();
    throw error;
  }
  schedulePeriodicWork(context);
  context.background.start();
  return { url: app.listeningOrigin, context, stop };
}

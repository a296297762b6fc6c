import { timingSafeEqual } from 'node:crypto';
import { createApp } from '../http/app';
import { callsOf } from '../platform/calls';
import { PLATFORM_FEATURES, PlatformError } from '../platform/platform';
import { prepareDataFolder } from '../runtime/dataFolder';
import { hashToken, keptSecret, secretFrom } from '../runtime/secret';
import { using } from '../settings';
import { adapterOf } from './adapter';
import type { Bridge } from './context';
import { visitUnit } from './doorCodes';
import { openHubList } from './hubList';
import { visitHub } from './radio';
import type { BridgeSettings } from './settings';
import { findAll, openStore } from './store';
import { startWorker } from './worker';

/** A whole building can move in on one date. */
const MOST_UNITS_AT_ONCE = 20;

export interface BridgeOptions {
  now?: () => number;
  logStream?: { write(line: string): void };
}

export interface RunningBridge {
  url: string;
  stop(): Promise<void>;
}

/** Serves the platform protocol in front of one Z-Wave JS server for each unit. */
export async function startBridge(
  settings: BridgeSettings,
  options: BridgeOptions = {},
): Promise<RunningBridge> {
  const { now = Date.now, logStream } = options;
  const app = createApp(logStream);
  const { log } = app;
  const hubs = await openHubList(settings.hubsFile, log);
  const { secret, db } = await using('DATA_DIR', async () => {
    prepareDataFolder(settings.dataDir);
    return {
      secret: secretFrom(await keptSecret(settings.dataDir)),
      db: await openStore(settings.dataDir),
    };
  });
  const bridge: Bridge = {
    settings,
    secret,
    db,
    hubs,
    now,
    log,
    publicUrl: () => app.listeningOrigin,
    labels: new Map(),
    retryMs: new Map(),
    radio: startWorker({ now, log }, (hubId, signal) => visitHub(bridge, hubId, signal)),
    doorCodes: startWorker(
      { now, log },
      (unitId, signal) => visitUnit(bridge, unitId, signal),
      MOST_UNITS_AT_ONCE,
    ),
  };

  const digest = (header = ''): Buffer => Buffer.from(hashToken(header));
  app.addHook('onRequest', async ({ headers }, reply) => {
    if (timingSafeEqual(digest(headers.authorization), digest(`Bearer ${settings.bridgeKey}`))) return;
    return reply.code(401).send({ message: 'Unknown API key' });
  });
  for (const { method, url, answer } of callsOf(adapterOf(bridge), () => ({ features: PLATFORM_FEATURES }))) {
    app.route({
      method,
      url,
      async handler(request, reply) {
        try {
          return (await answer(request)) ?? reply.code(404).send({ message: 'Not found' });
        } catch (error) {
          if (error instanceof PlatformError) return reply.code(422).send({ message: error.message });
          throw error;
        }
      },
    });
  }

  async function stop(): Promise<void> {
    await Promise.all([bridge.radio.stop(), bridge.doorCodes.stop()]);
    await app.close();
    await db.destroy();
  }

  try {
    await using('HOST and PORT', () => app.listen({ host: settings.host, port: settings.port }));
  } catch (error) {
    await stop();
    throw error;
  }
  const unfinished = await findAll(db, 'requests', { open: 1 });
  for (const { hubId } of unfinished) bridge.radio.wake(hubId);
  const movedInto = await db.selectFrom('moveIns').select('unitId').distinct().execute();
  for (const { unitId } of movedInto) bridge.doorCodes.wake(unitId);
  return { url: app.listeningOrigin, stop };
}

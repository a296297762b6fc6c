import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type MovableClock, movableClock } from '../../clock';
import { connectPlatform } from '../../platform/client';
import type { PairingAnswer, Platform, PlatformUnit, RemovalAnswer } from '../../platform/platform';
import { settled } from '../../platform/settled';
import { type Mailbox, startMailbox } from '../../testing/mailbox';
import { startBridge } from '../bridge';
import { readBridgeSettings } from '../settings';
import type { SimulatedDevice } from './devices';
import { type SimulatedHub, startSimulatedHub } from './hub';

export const BRIDGE_KEY = 'a-key-of-at-least-thirty-two-characters';
const PATIENCE_MS = 90_000;

/** A unit with a listed and paired hub. */
export interface SiteUnit {
  ids: PlatformUnit;
  serial: string;
  hub: SimulatedHub;
  /** Starts a pairing, and gives its key. */
  scan(code: string, deviceCategory: string, move?: boolean): Promise<string>;
  /** Pairs by the S2 QR code and the button. */
  install(device: SimulatedDevice, deviceCategory: string): Promise<PairingAnswer>;
  remove(deviceId: string): Promise<RemovalAnswer>;
}

/** A real bridge with a mail server, and as many simulated hubs as a test adds. */
export interface Site {
  url: string;
  env: Record<string, string>;
  platform: Platform;
  clock: MovableClock;
  mailbox: Mailbox;
  logs: string[];
  listHub(serial: string, address: string | undefined): Promise<void>;
  addHub(serial: string): Promise<SimulatedHub>;
  resolve(unitLabel: string): Promise<PlatformUnit>;
  addUnit(unitLabel: string): Promise<SiteUnit>;
  outcome(key: string): Promise<PairingAnswer>;
  /** The door codes emailed to this address so far. */
  codesSentTo(email: string): string[];
  restart(whileDown?: () => unknown): Promise<void>;
  stop(): Promise<void>;
}

export async function startSite(): Promise<Site> {
  const folder = await mkdtemp(join(tmpdir(), 'smart-home-bridge-'));
  const mailbox = await startMailbox();
  const env = {
    PORT: '0',
    BRIDGE_KEY,
    DATA_DIR: join(folder, 'data'),
    HUBS_FILE: join(folder, 'hubs.json'),
    SMTP_URL: mailbox.url,
  };
  await writeFile(env.HUBS_FILE, '{}');
  const clock = movableClock();
  const logs: string[] = [];
  const listed: Record<string, string | undefined> = {};
  const hubs: SimulatedHub[] = [];
  const start = () =>
    startBridge(readBridgeSettings(env), { now: clock.now, logStream: { write: (line) => logs.push(line) } });
  let bridge = await start();
  env.PORT = new URL(bridge.url).port;
  const platform = connectPlatform({ url: bridge.url, apiKey: BRIDGE_KEY, timeoutMs: PATIENCE_MS });

  const site: Site = {
    url: bridge.url,
    env,
    platform,
    clock,
    mailbox,
    logs,
    listHub: (serial, address) =>
      writeFile(env.HUBS_FILE, JSON.stringify(Object.assign(listed, { [serial]: address }))),
    async addHub(serial) {
      const hub = await startSimulatedHub();
      hubs.push(hub);
      await site.listHub(serial, hub.url);
      return hub;
    },
    resolve: (unitLabel) =>
      platform.resolveUnit({
        property: { id: 'alder', platformId: null, name: 'Alder Court', addressLine: '', city: '' },
        unitLabel,
      }),
    async addUnit(unitLabel) {
      const serial = `HUB-${unitLabel}`;
      const [hub, ids] = [await site.addHub(serial), await site.resolve(unitLabel)];
      async function scan(code: string, deviceCategory: string, move?: boolean): Promise<string> {
        const key = randomUUID();
        await platform.startPairing(key, { ...ids, code, deviceCategory, move });
        return key;
      }
      await site.outcome(await scan(serial, 'hub'));
      return {
        ids,
        serial,
        hub,
        scan,
        async install(device, deviceCategory) {
          const key = await scan(device.s2Qr, deviceCategory);
          await hub.pressButton(device);
          return site.outcome(key);
        },
        remove(deviceId) {
          const key = randomUUID();
          return settled(() => platform.removeDevice(key, { ...ids, deviceId }), PATIENCE_MS);
        },
      };
    },
    outcome: (key) => settled(() => platform.readPairing(key), PATIENCE_MS),
    codesSentTo: (email) => mailbox.to(email).flatMap(({ mail }) => mail.text?.match(/^\d{6}$/m) ?? []),
    async restart(whileDown) {
      await bridge.stop();
      try {
        await whileDown?.();
      } finally {
        bridge = await start();
      }
    },
    async stop() {
      await bridge.stop();
      await Promise.all([mailbox, ...hubs].map((part) => part.stop()));
      await rm(folder, { recursive: true, force: true });
    },
  };
  return site;
}

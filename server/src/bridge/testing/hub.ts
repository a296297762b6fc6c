import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FunctionType } from '@zwave-js/serial';
import { ZwavejsServer } from '@zwave-js/server';
import { getDefaultSupportedFunctionTypes, MockController } from '@zwave-js/testing';
import type { Driver } from 'zwave-js';
import { createAndStartDriverWithMockPort, createDefaultMockControllerBehaviors } from 'zwave-js/Testing';
import { type Radio, simulateRadio } from './radio';

export interface SimulatedHub extends Radio {
  url: string;
  driver: Driver;
  /** How many clients are connected to its server. */
  sockets(): number;
  /** Whether the hub would let a device join or leave. */
  isArmed(): boolean;
  stop(): Promise<void>;
}

const ignore = (): void => {};

/** The real Z-Wave JS driver and server, on loopback, over a simulated stick. */
export async function startSimulatedHub(): Promise<SimulatedHub> {
  const cacheDir = await mkdtemp(join(tmpdir(), 'smart-home-hub-'));
  const key = (): Uint8Array<ArrayBuffer> => Uint8Array.from(randomBytes(16));
  const securityKeys = {
    S2_AccessControl: key(),
    S2_Authenticated: key(),
    S2_Unauthenticated: key(),
    S0_Legacy: key(),
  };
  const { driver, mockPort, serial, continueStartup } = await createAndStartDriverWithMockPort({
    securityKeys,
    storage: { cacheDir, lockDir: join(cacheDir, 'locks') },
    interview: { queryAllUserCodes: true },
    // Patient, for a busy machine.
    timeouts: { ack: 10_000, report: 5_000 },

    testingHooks: { skipFirmwareIdentification: true },
  });
  const controller = await MockController.create({
    mockPort,
    serial,
    securityKeys,
    homeId: randomInt(0xc0000000, 0xf0000000),
    capabilities: {
      supportedFunctionTypes: [...getDefaultSupportedFunctionTypes(), FunctionType.RemoveFailedNode],
    },
  });
  controller.defineBehavior(...createDefaultMockControllerBehaviors());
  const radio = simulateRadio(controller);
  const ready = new Promise<void>((resolve, reject) =>
    driver.once('driver ready', resolve).on('error', reject),
  );
  continueStartup();
  await ready;

  const server = new ZwavejsServer(driver, {
    host: '127.0.0.1',
    // The number 0 would mean its default port, not a free one.
    port: '0' as unknown as number,
    enableDNSServiceDiscovery: false,
    logger: { debug: ignore, info: ignore, warn: ignore, error: ignore },
  });
  await server.start();

  return {
    ...radio,
    url: `ws://127.0.0.1:${(server['server'].address() as AddressInfo).port}`,
    driver,
    sockets: () => server['wsServer'].clients.size,
    isArmed: () => radio.mode() !== 'idle' || driver.controller.getProvisioningEntries().length > 0,
    async stop() {
      await server.destroy();
      await driver.destroy();
      controller.destroy();
      await rm(cacheDir, { recursive: true, force: true });
    },
  };
}

import { CommandClasses, dskToString, generateECDHKeyPair, SecurityClass } from '@zwave-js/core';
import {
  ccCaps,
  type MockController,
  MockNode,
  type MockNodeOptions,
  MockZWaveFrameType,
} from '@zwave-js/testing';
import { createDefaultMockNodeBehaviors } from 'zwave-js/Testing';
import { zWaveQr } from '../../labels/testLabels';

type Capabilities = NonNullable<MockNodeOptions['capabilities']>;

export const LOCK_SLOTS = 3;
const { S2_AccessControl, S2_Authenticated } = SecurityClass;
const S2 = { ccId: CommandClasses['Security 2'], isSupported: true };
const keypad = (secure: boolean) =>
  ccCaps({ ccId: CommandClasses['User Code'], secure, numUsers: LOCK_SLOTS });

const KINDS = {
  lock: {
    genericDeviceClass: 0x40,
    securityClasses: new Set([S2_AccessControl]),
    commandClasses: [S2, keypad(true)],
  },
  'unsecured lock': { genericDeviceClass: 0x40, commandClasses: [keypad(false)] },
  thermostat: {
    genericDeviceClass: 0x08,
    securityClasses: new Set([S2_Authenticated]),
    commandClasses: [S2],
  },
  sensor: {
    genericDeviceClass: 0x07,
    isListening: false,
    securityClasses: new Set([S2_Authenticated]),
    commandClasses: [S2],
  },
} satisfies Record<string, Capabilities>;

/** A physical device: it keeps its key and its door codes from one network to the next. */
export interface SimulatedDevice {
  dsk: string;
  /** The DSK without its PIN. */
  deviceId: string;
  smartStartQr: string;
  s2Qr: string;
  /** Its place in a network, until it is excluded or reset. */
  node?: MockNode;
  /** False while it sleeps or its battery is flat. */
  answering: boolean;
  /** Each slot's code, or undefined for an empty one. */
  codes(): (string | undefined)[];
  /** As someone at the keypad would. */
  enterCode(slot: number, code: string): void;
  /** It forgets its network and codes, and tells no hub. */
  reset(): void;
  join(controller: MockController, id: number): Promise<MockNode>;
}

export async function simulateDevice(kind: keyof typeof KINDS): Promise<SimulatedDevice> {
  const capabilities: Capabilities = KINDS[kind];
  const keyPair = await generateECDHKeyPair();
  const dsk = dskToString(keyPair.publicKey.subarray(0, 16));
  const keys = [...(capabilities.securityClasses ?? [S2_AccessControl])].reduce<number>(
    (mask, bit) => mask | (1 << bit),
    0,
  );
  const qr = (smartStart: boolean): string =>
    zWaveQr(dsk.split('-').map(Number), capabilities.genericDeviceClass, { smartStart, keys });
  let memory = new Map<string, unknown>();

  const device: SimulatedDevice = {
    dsk,
    deviceId: dsk.slice(6),
    smartStartQr: qr(true),
    s2Qr: qr(false),
    answering: true,
    codes: () =>
      Array.from(
        { length: LOCK_SLOTS },
        (_, at) => memory.get(`UserCode_userCode_${at + 1}`) as string | undefined,
      ),
    enterCode: (slot, code) =>
      void memory.set(`UserCode_userCode_${slot}`, code).set(`UserCode_userIdStatus_${slot}`, 1),
    reset() {
      device.node = undefined;
      memory = new Map();
    },
    async join(controller, id) {
      const node = await MockNode.create({ id, controller, capabilities: { ...capabilities, txDelay: 1 } });
      Object.assign(node, { ecdhKeyPair: keyPair, state: memory });
      node.defineBehavior(...createDefaultMockNodeBehaviors());
      const hear = node.onControllerFrame.bind(node);
      node.onControllerFrame = async (frame) => {
        // What it has already sent is still acknowledged.
        if (frame.type === MockZWaveFrameType.ACK || (device.node === node && device.answering))
          await hear(frame);
      };
      device.node = node;
      controller.addNode(node);
      return node;
    },
  };
  return device;
}

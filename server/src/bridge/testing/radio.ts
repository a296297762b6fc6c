import { setTimeout as delay } from 'node:timers/promises';
import { dskFromString, nwiHomeIdFromDSK } from '@zwave-js/core';
import { FunctionType, Message, MessageType } from '@zwave-js/serial';
import {
  AddNodeStatus,
  AddNodeToNetworkRequest,
  AddNodeType,
  ApplicationUpdateTypes,
  RemoveFailedNodeRequest,
  RemoveFailedNodeStatus,
  RemoveNodeFromNetworkRequest,
  RemoveNodeStatus,
  RemoveNodeType,
} from '@zwave-js/serial/serialapi';
import type { MockController, MockNode } from '@zwave-js/testing';
import type { SimulatedDevice } from './devices';

/** The stick's part in joining and leaving, which the stock mock controller lacks. */
export interface Radio {
  mode(): 'idle' | 'listening' | 'adding' | 'removing';
  /** Waits until the hub lets a device join or leave, and then this one does. */
  pressButton(device: SimulatedDevice): Promise<void>;
  /** Waits until the hub listens, and then the device announces itself for SmartStart. */
  switchOn(device: SimulatedDevice): Promise<void>;
  wake(device: SimulatedDevice): Promise<void>;
}

const { AddNodeToNetwork, RemoveNodeFromNetwork, RemoveFailedNode, ApplicationUpdateRequest } = FunctionType;
/** The driver needs some turns of the event loop to start waiting for the next report, however long they take. */
const TURNS_BETWEEN_REPORTS = 25;
const PATIENCE_MS = 60_000;

export function simulateRadio(controller: MockController): Radio {
  let mode: ReturnType<Radio['mode']> = 'idle';
  let callbackId = 0;
  let lastNodeId = 1;
  let joining: MockNode | undefined;

  const send = (functionType: FunctionType, bytes: number[], type = MessageType.Request): Promise<void> =>
    controller.sendMessageToHost(
      new Message({ type, functionType, payload: Uint8Array.from(bytes) as Message['payload'] }),
    );

  async function report(functionType: FunctionType, ...reports: number[][]): Promise<void> {
    for (const bytes of reports) {
      for (let turn = 0; turn < TURNS_BETWEEN_REPORTS; turn += 1) await delay(1);
      await send(functionType, [callbackId, ...bytes]);
    }
  }

  async function until(...modes: (typeof mode)[]): Promise<void> {
    const deadline = Date.now() + PATIENCE_MS;
    while (!modes.includes(mode)) {
      if (Date.now() > deadline) throw new Error(`The hub is ${mode}, not ${modes.join(' or ')}`);
      await delay(20);
    }
  }

  function describe({ capabilities, implementedCCs }: MockNode): number[] {
    const open = [...implementedCCs].filter(([, { secure }]) => !secure).map(([id]) => id);
    const { basicDeviceClass, genericDeviceClass, specificDeviceClass } = capabilities;
    return [open.length + 3, basicDeviceClass, genericDeviceClass, specificDeviceClass, ...open];
  }

  async function join(device: SimulatedDevice): Promise<void> {
    joining = await device.join(controller, (lastNodeId += 1));
    const { NodeFound, AddingSlave, ProtocolDone } = AddNodeStatus;
    await report(
      AddNodeToNetwork,
      [NodeFound],
      [AddingSlave, joining.id, ...describe(joining)],
      [ProtocolDone],
    );
  }

  controller.defineBehavior({
    async onHostMessage(_, message) {
      const id = message.callbackId ?? 0;
      if (message instanceof AddNodeToNetworkRequest) {
        if (message.addNodeType === AddNodeType.SmartStartListen) {
          mode = 'listening';
        } else if (message.addNodeType === AddNodeType.Stop) {
          mode = 'idle';
          if (id) await send(AddNodeToNetwork, [id, AddNodeStatus.Done, joining?.id ?? 0]);
        } else {
          await send(AddNodeToNetwork, [id, AddNodeStatus.Ready]);
          [mode, callbackId, joining] = ['adding', id, undefined];
        }
      } else if (message instanceof RemoveNodeFromNetworkRequest) {
        const stops = message.removeNodeType === RemoveNodeType.Stop;
        if (id)
          await send(RemoveNodeFromNetwork, [id, stops ? RemoveNodeStatus.Done : RemoveNodeStatus.Ready]);
        [mode, callbackId] = [stops ? 'idle' : 'removing', id];
      } else if (message instanceof RemoveFailedNodeRequest) {
        await send(RemoveFailedNode, [0], MessageType.Response);
        await send(RemoveFailedNode, [id, RemoveFailedNodeStatus.NodeRemoved]);
      } else {
        return false;
      }
      return true;
    },
  });

  return {
    mode: () => mode,
    async pressButton(device) {
      await until('adding', 'removing');
      if (mode === 'adding') return join(device);
      const { NodeFound, RemovingSlave, Done } = RemoveNodeStatus;
      const nodeId = device.node?.id ?? 0;
      device.node = undefined;
      await report(RemoveNodeFromNetwork, [NodeFound], [RemovingSlave, nodeId], [Done]);
    },
    async switchOn(device) {
      await until('listening');
      const homeId = nwiHomeIdFromDSK(dskFromString(device.dsk));
      await send(ApplicationUpdateRequest, [
        ApplicationUpdateTypes.SmartStart_HomeId_Received,
        0,
        0,
        ...homeId,
        0,
        4,
        0x40,
        1,
      ]);
      await until('adding');
      await join(device);
    },
    async wake(device) {
      device.answering = true;
      if (!device.node) return;
      await send(ApplicationUpdateRequest, [
        ApplicationUpdateTypes.NodeInfo_Received,
        device.node.id,
        ...describe(device.node),
      ]);
    },
  };
}

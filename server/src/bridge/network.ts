import * as z from 'zod';
import { withoutPin } from '../labels/zwave';
import { type Hub, HubError } from './hub';

// What the bridge reads from a hub's Z-Wave network, and the commands that pairing and removal share.

const DSK = /^\d{5}(-\d{5}){7}$/;
export const USER_CODE_CLASS = 99;
const MODES = ['idle', 'including', 'excluding', 'busy', 'idle'] as const;
const INACTIVE_ENTRY = 1;

const node = z.object({
  nodeId: z.int(),
  isControllerNode: z.boolean(),
  ready: z.boolean(),
  interviewStage: z.string().optional(),
  canSleep: z.boolean().optional(),
  dsk: z.string().regex(DSK).optional(),
  highestSecurityClass: z.int().optional(),
  deviceClass: z.object({ generic: z.object({ key: z.int() }) }).nullish(),
  deviceConfig: z.object({ manufacturer: z.string(), label: z.string() }).nullish(),
  endpoints: z.array(z.object({ commandClasses: z.array(z.object({ id: z.int() })) })),
});
const state = z.object({
  state: z.object({ controller: z.object({ inclusionState: z.int() }), nodes: z.array(node) }),
});
const entries = z.object({ entries: z.array(z.object({ dsk: z.string(), status: z.int().optional() })) });

export type Node = Omit<z.infer<typeof node>, 'dsk'> & { deviceId: string };

export interface Network {
  /** Listening for SmartStart counts as idle. */
  mode: (typeof MODES)[number];
  nodes: Node[];
}

export async function readNetwork(hub: Hub): Promise<Network> {
  const { controller, nodes } = (await hub.ask('start_listening', {}, state)).state;
  return {
    mode: MODES[controller.inclusionState] ?? 'busy',
    nodes: nodes
      .filter(({ isControllerNode }) => !isControllerNode)
      .map(({ dsk, ...rest }) => ({
        ...rest,
        deviceId: dsk ? withoutPin(dsk) : `node-${hub.homeId.toString(16)}-${rest.nodeId}`,
      })),
  };
}

export async function answers(hub: Hub, { nodeId }: Node): Promise<boolean> {
  return (await hub.ask('node.ping', { nodeId }, z.object({ responded: z.boolean() }))).responded;
}

/** A reset device that joins again has two nodes, of which one at most is alive. */
export async function liveNode(hub: Hub, network: Network, deviceId: string): Promise<Node | undefined> {
  for (const node of network.nodes) if (node.deviceId === deviceId && (await answers(hub, node))) return node;
  return undefined;
}

/** False when the hub keeps the node, as it does with one that still answers. */
export async function dropDeadNode(hub: Hub, { nodeId }: Node): Promise<boolean> {
  try {
    await hub.tell('controller.remove_failed_node', { nodeId });
    return true;
  } catch (error) {
    if (error instanceof HubError && error.fault === 'refused') return false;
    throw error;
  }
}

async function entriesFor(hub: Hub, deviceId: string): Promise<z.infer<typeof entries>['entries']> {
  const listed = await hub.ask('controller.get_provisioning_entries', {}, entries);
  return listed.entries.filter(({ dsk }) => withoutPin(dsk) === deviceId);
}

export async function isProvisioned(hub: Hub, deviceId: string): Promise<boolean> {
  return (await entriesFor(hub, deviceId)).some(({ status }) => status !== INACTIVE_ENTRY);
}

/** The hub wants the whole DSK, which only its own list still has. */
export async function unprovision(hub: Hub, deviceId: string): Promise<void> {
  for (const { dsk } of await entriesFor(hub, deviceId)) {
    await hub.tell('controller.unprovision_smart_start_node', { dskOrNodeId: dsk });
  }
}

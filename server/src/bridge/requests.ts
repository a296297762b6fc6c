import { PAIRING_TIMEOUT_MS } from '@smart-home/domain/rules/pairing';
import type { Failed, PairingAnswer, Pending, RemovalAnswer } from '../platform/platform';
import type { Bridge } from './context';
import type { Hub } from './hub';
import type { Network } from './network';
import { change, findAll, type Request, type Store } from './store';

// A request is a pairing, removal or cleanup. It is stored, and then moved on step by step.

export type Answer = PairingAnswer | RemovalAnswer;

/** A SmartStart device may announce itself only every 3.5 hours. */
export const LONGEST_WAIT_MS = 4 * 3_600_000;
export const STOPPED = {
  cancelled: 'The pairing was cancelled.',
  replaced: 'The hub went on to a later request. Try again if this one is still needed.',
};

export interface Step {
  bridge: Bridge;
  hub: Hub;
  network: Network;
  request: Request;
  /** The hub's other open requests. */
  others: Request[];
  ageMs: number;
}

export const failed = (message: string): Failed => ({ state: 'failed', message });
export const pending = (message: string): Pending => ({ state: 'pending', message });

export function openRequests(db: Store, hubId: string): Promise<Request[]> {
  return findAll(db, 'requests', { open: 1, hubId });
}

export async function changeRequest(db: Store, { id }: Request, values: Partial<Request>): Promise<void> {
  await change(db, 'requests', { id, open: 1 }, values);
}

export function asColumns(answer: Answer): Pick<Request, 'answer' | 'open'> {
  return { answer: JSON.stringify(answer), open: answer.state === 'pending' ? 1 : 0 };
}

export function markArmed({ bridge, network, request }: Step, armed: Request['armed']): Promise<void> {
  const nodeIds = network.nodes.map(({ nodeId }) => nodeId);
  return changeRequest(bridge.db, request, { armed, knownNodes: JSON.stringify(nodeIds) });
}

export const knownNodes = (request: Request): number[] => JSON.parse(request.knownNodes) as number[];

export function holdsRadio({ armed, nodeId }: Request): boolean {
  return armed === 'exclusion' || (armed === 'inclusion' && nodeId === null);
}

/** A hub includes or excludes one device at a time. This says why the request cannot start now, if so. */
export async function awaitTurn({
  bridge,
  network,
  others,
  ageMs,
}: Step): Promise<Pending | Failed | undefined> {
  const holder = others.find(
    (other) => holdsRadio(other) || (other.armed && other.stop && other.nodeId === null),
  );
  if (!holder && network.mode === 'idle') return undefined;
  if (holder && !holder.stop) {
    // Once the app has given up on it, it only waits for a late device, and gives way.
    if (bridge.now() - holder.startedAt < PAIRING_TIMEOUT_MS) {
      return failed('The hub is busy with another device. Finish or cancel that one, then try again.');
    }
    await changeRequest(bridge.db, holder, { stop: 'replaced' });
  }
  return ageMs < PAIRING_TIMEOUT_MS
    ? pending('Wait: the hub is finishing something else')
    : failed('The hub stayed busy. Restart it, then try again.');
}

import { setTimeout as delay } from 'node:timers/promises';
import type { Bridge } from './context';
import { connectHub, type Hub, HubError } from './hub';
import { bindHub, releaseHub } from './hubBinding';
import { readNetwork } from './network';
import { INCLUSION_MS, stepPairing } from './pairing';
import { stepCleanup, stepRemoval } from './removal';
import {
  type Answer,
  asColumns,
  changeRequest,
  failed,
  LONGEST_WAIT_MS,
  openRequests,
  pending,
  STOPPED,
} from './requests';
import { drop, find, type Request } from './store';

const STEP_MS = 300;
const RECONNECT_MS = 2_000;
/** Between looks at a hub that only waits for a late device. No socket stays open meanwhile. */
const REST_MS = 15_000;
const STEPS = { pairing: stepPairing, removal: stepRemoval, cleanup: stepCleanup };

/** Moves a hub's open requests on, and stays connected while an installer may be waiting. */
export async function visitHub(bridge: Bridge, hubId: string, signal: AbortSignal): Promise<number> {
  let connecting: Promise<Hub> | undefined;
  const connect = (): Promise<Hub> =>
    (connecting ??= bridge.hubs.addressOf(hubId).then((address) => connectHub(address, signal)));
  try {
    while (!signal.aborted) {
      let faulty = false;
      for (const { id } of await openRequests(bridge.db, hubId)) {
        // Read again, as the step before may have changed it.
        const requests = await openRequests(bridge.db, hubId);
        const request = requests.find((open) => open.id === id);
        if (!request) continue;
        const answer = await step(bridge, request, requests, connect).catch((error: unknown) => {
          if (!(error instanceof HubError)) throw error;
          faulty = true;
          return signal.aborted ? undefined : afterFault(bridge, request, error);
        });
        if (!answer || JSON.stringify(answer) === request.answer) continue;
        await changeRequest(bridge.db, request, asColumns(answer));
        if (answer.state === 'pending') continue;
        bridge.labels.delete(request.key);
        bridge.doorCodes.wake(request.unitId);
      }
      const open = await openRequests(bridge.db, hubId);
      if (open.length === 0) return Infinity;
      if (open.every(({ startedAt }) => bridge.now() - startedAt > INCLUSION_MS)) return REST_MS;
      if (faulty) return RECONNECT_MS;
      await delay(STEP_MS);
    }
    return Infinity;
  } finally {
    await connecting?.then(
      (hub) => hub.close(),
      () => {},
    );
  }
}

async function step(
  bridge: Bridge,
  request: Request,
  requests: Request[],
  connect: () => Promise<Hub>,
): Promise<Answer> {
  if (request.stop && !request.armed && request.nodeId === null) return failed(STOPPED[request.stop]);
  if (request.deviceId === request.hubId) {
    if (request.kind === 'removal') return releaseHub(bridge, request);
    return bindHub(bridge, request, (await connect()).homeId);
  }
  const hub = await connect();
  const bound = await find(bridge.db, 'devices', { id: request.hubId });
  if (bound?.homeId !== hub.homeId) throw new HubError('swapped');
  const network = await readNetwork(hub);
  const others = requests.filter((other) => other !== request);
  return STEPS[request.kind]({
    bridge,
    hub,
    network,
    request,
    others,
    ageMs: bridge.now() - request.startedAt,
  });
}

async function afterFault(bridge: Bridge, before: Request, { fault, message }: HubError): Promise<Answer> {
  const { db, log } = bridge;
  const { kind, hubId, deviceId } = before;
  if (before.answer !== JSON.stringify(pending(message))) log.warn({ hubId, fault }, message);
  // Taking a hub off the list is how the operator says that it is gone for good.
  if (fault === 'unlisted' && kind !== 'pairing') {
    if (kind === 'removal') await drop(db, 'devices', { id: deviceId, hubId });
    return { state: 'removed' };
  }
  // Once a hub is armed, only the hub can say how things ended.
  const request = (await find(db, 'requests', { id: before.id })) ?? before;
  const underWay = request.armed !== null || request.nodeId !== null;
  const worthWaiting = kind === 'cleanup' ? bridge.now() - request.startedAt < LONGEST_WAIT_MS : underWay;
  return worthWaiting && fault !== 'unlisted' ? pending(message) : failed(message);
}

import type { RemovalAnswer } from '../platform/platform';
import { nameOf } from './checks';
import { setLockCode } from './lockCode';
import { dropDeadNode, liveNode, readNetwork, unprovision } from './network';
import {
  awaitTurn,
  failed,
  holdsRadio,
  markArmed,
  pending,
  type Step,
  STOPPED,
  knownNodes,
} from './requests';
import { drop, findAll } from './store';

export const EXCLUSION_MS = 100_000;
const UNPROVISION_STRATEGY = 2;

export async function stepRemoval(step: Step): Promise<RemovalAnswer> {
  const { hub, network, request, ageMs } = step;
  const [node] = nodesOf(step);
  if (!node) return removed(step);
  const prompt = pending(`Press the pairing button on the ${nameOf(node)} to remove it`);
  if (!request.armed) return (await awaitTurn(step)) ?? (await begin(step)) ?? prompt;

  const expired = ageMs > EXCLUSION_MS;
  if (network.mode === 'excluding' && !expired && !request.stop) return prompt;
  await hub.tell('controller.stop_exclusion');
  // The device may have left just now, or another in its place.
  const after = { ...step, network: await readNetwork(hub) };
  if (nodesOf(after).length === 0) return removed(step);
  const bystander = await forgetBystander(after);
  if (bystander)
    return failed(`The button of the ${bystander} was pressed, and it left instead. Pair it again.`);
  if (request.stop) return failed(STOPPED[request.stop]);
  // Only now is a sleeping device taken for dead.
  if (expired && (await dropAll(after))) return removed(step);
  return failed('The device did not leave. Try again, and press its pairing button.');
}

async function begin(step: Step): Promise<RemovalAnswer | undefined> {
  const { bridge, hub, network, request } = step;
  await unprovision(hub, request.deviceId);
  const alive = await liveNode(hub, network, request.deviceId);
  if (!alive && !nodesOf(step).some(({ canSleep }) => canSleep) && (await dropAll(step)))
    return removed(step);
  // Not every lock forgets its codes when it leaves.
  if (alive) await setLockCode(bridge, hub, alive, undefined);
  await markArmed(step, 'exclusion');
  await hub.tell('controller.begin_exclusion', { options: { strategy: UNPROVISION_STRATEGY } });
  return undefined;
}

function nodesOf({ network, request }: Step): Step['network']['nodes'] {
  return network.nodes.filter(({ deviceId }) => deviceId === request.deviceId);
}

async function dropAll(step: Step): Promise<boolean> {
  for (const node of nodesOf(step)) if (!(await dropDeadNode(step.hub, node))) return false;
  return true;
}

async function removed({ bridge, hub, network, request }: Step): Promise<RemovalAnswer> {
  if (request.armed && network.mode === 'excluding') await hub.tell('controller.stop_exclusion');
  await drop(bridge.db, 'devices', { id: request.deviceId, hubId: request.hubId });
  return { state: 'removed' };
}

/** An exclusion takes whichever device's button is pressed. This gives the name of one that left by mistake. */
async function forgetBystander({ bridge: { db }, network, request }: Step): Promise<string | undefined> {
  const { hubId } = request;
  if (network.nodes.length >= knownNodes(request).length) return undefined;
  const present = [hubId, ...network.nodes.map(({ deviceId }) => deviceId)];
  const gone = (await findAll(db, 'devices', { hubId })).find(({ id }) => !present.includes(id));
  if (gone) await drop(db, 'devices', { id: gone.id });
  return gone?.name;
}

/** Drops the nodes that a device left behind when it was reset, all but the known one that it now uses. */
export async function stepCleanup(step: Step): Promise<RemovalAnswer> {
  const { hub, network, request, others } = step;
  if (network.mode !== 'idle' || others.some(holdsRadio)) return { state: 'pending' };
  for (const node of nodesOf(step))
    if (!knownNodes(request).includes(node.nodeId)) await dropDeadNode(hub, node);
  return { state: 'removed' };
}

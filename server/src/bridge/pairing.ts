import * as z from 'zod';
import type { PairingAnswer } from '../platform/platform';
import { categoryOf, faultOf, nameOf, S2_CLASSES } from './checks';
import {
  isProvisioned,
  liveNode,
  type Network,
  type Node,
  readNetwork,
  unprovision,
  USER_CODE_CLASS,
} from './network';
import {
  awaitTurn,
  changeRequest,
  failed,
  holdsRadio,
  LONGEST_WAIT_MS,
  markArmed,
  pending,
  type Step,
  STOPPED,
  knownNodes,
} from './requests';
import { change, drop, find, placeOf } from './store';

/** Short, because an open inclusion lets in any device whose button is pressed. */
export const INCLUSION_MS = 5 * 60_000;
const S2_STRATEGY = 4;
const SMART_START_FEATURE = 0;
const S0_CLASS = 7;
const JOINING = pending('The device is joining. Keep it near the hub');

export function stepPairing(step: Step): Promise<PairingAnswer> {
  if (step.request.nodeId !== null) return checkJoined(step);
  return step.request.armed ? awaitJoin(step) : begin(step);
}

function prompt({ category }: Step['request'], smartStart: boolean): PairingAnswer {
  const action = smartStart
    ? `Switch the ${category} on, or off and on again`
    : `Press the pairing button on the ${category}`;
  return pending(`${action}. If it was ever paired before, reset it first`);
}

async function begin(step: Step): Promise<PairingAnswer> {
  const { bridge, hub, network, request } = step;
  const obstacle = await awaitTurn(step);
  if (obstacle) return obstacle;
  const earlier = network.nodes.filter(({ deviceId }) => deviceId === request.deviceId);
  const present =
    earlier.findLast(({ canSleep }) => canSleep) ?? (await liveNode(hub, network, request.deviceId));
  if (present) return claim(step, present);

  const label = bridge.labels.get(request.key);
  if (!label) return failed('The bridge restarted before the hub was ready. Scan the label again.');
  const { code, zWave } = label;
  // The driver does not listen for a SmartStart device while it has a node with that DSK, even a dead one.
  const smartStart =
    zWave?.form === 'smart-start' &&
    earlier.length === 0 &&
    (
      await hub.ask(
        'controller.supports_feature',
        { feature: SMART_START_FEATURE },
        z.object({ supported: z.boolean().optional() }),
      )
    ).supported === true;

  await markArmed(step, smartStart ? 'smart-start' : 'inclusion');
  bridge.labels.delete(request.key);
  // Given the DSK in advance, the hub checks it and finishes the key exchange even if the bridge is killed.
  const provisioning =
    zWave?.form === 'dsk' ? { dsk: code, securityClasses: [...S2_CLASSES, S0_CLASS] } : code;
  if (smartStart) await hub.tell('controller.provision_smart_start_node', { entry: code });
  else await hub.tell('controller.begin_inclusion', { options: { strategy: S2_STRATEGY, provisioning } });
  return prompt(request, smartStart);
}

function newcomer({ hub, request, others }: Step, { nodes }: Network): Node | undefined {
  const fresh = nodes.filter(({ nodeId }) => !knownNodes(request).includes(nodeId));
  const isAnothers = ({ nodeId, deviceId }: Node): boolean =>
    others.some((other) => other.nodeId === nodeId || (other.armed && other.deviceId === deviceId));
  // A SmartStart entry waits for hours, so it does not answer for whatever else joins meanwhile.
  const isOurs = ({ nodeId }: Node): boolean =>
    request.armed === 'inclusion' || (hub.securityFailures.has(nodeId) && !others.some(holdsRadio));
  return (
    fresh.find(({ deviceId }) => deviceId === request.deviceId) ??
    fresh.find((node) => isOurs(node) && !isAnothers(node))
  );
}

async function awaitJoin(step: Step): Promise<PairingAnswer> {
  const { hub, network, request, others, ageMs } = step;
  if (network.mode === 'busy') return JOINING;
  const node = newcomer(step, network);
  if (node) return claim(step, node);

  const smartStart = request.armed === 'smart-start';
  const listening = smartStart ? await isProvisioned(hub, request.deviceId) : network.mode === 'including';
  const expired = ageMs > (smartStart ? LONGEST_WAIT_MS : INCLUSION_MS);
  if (listening && !expired && !request.stop) return prompt(request, smartStart);

  await (smartStart ? unprovision(hub, request.deviceId) : hub.tell('controller.stop_inclusion'));
  // The device may have got in first.
  const after = await readNetwork(hub);
  const midJoin = after.mode === 'busy' || (after.mode === 'including' && !others.some(holdsRadio));
  if (midJoin || newcomer(step, after)) return JOINING;
  if (request.stop) return failed(STOPPED[request.stop]);
  if (expired) return failed('The device did not join. Reset it, bring it near the hub, and try again.');
  return failed('The hub stopped pairing before the device had joined. Try again.');
}

/** Records the node as in the unit at once, because it is, whatever the checks find. */
async function claim({ bridge, request }: Step, node: Node): Promise<PairingAnswer> {
  const { key, unitId, hubId } = request;
  const { deviceId, nodeId } = node;
  const earlier = await bridge.db.transaction().execute(async (db) => {
    const earlier = await find(db, 'devices', { id: deviceId });
    await changeRequest(db, request, {
      nodeId,
      movedFrom: earlier && earlier.unitId !== unitId ? earlier.unitId : null,
    });
    if (earlier?.hubId === hubId && !request.armed) return undefined;

    await db
      .replaceInto('devices')
      .values({ id: deviceId, unitId, hubId, name: nameOf(node), paired: 0, takesCodes: 0 })
      .execute();
    // A reset may or may not have wiped its codes.
    await change(db, 'codes', { deviceId }, { confirmed: 0 });
    if (!earlier) return undefined;
    const cleanup = { kind: 'cleanup', key, unitId: earlier.unitId, hubId: earlier.hubId, deviceId } as const;
    const kept = earlier.hubId === hubId ? [nodeId] : [];
    await db
      .insertInto('requests')
      .values({ ...cleanup, knownNodes: JSON.stringify(kept), startedAt: bridge.now(), answer: '' })
      .execute();
    return earlier;
  });
  if (earlier) bridge.radio.wake(earlier.hubId);
  return JOINING;
}

async function checkJoined({ bridge: { db }, hub, network, request, ageMs }: Step): Promise<PairingAnswer> {
  if (request.armed === 'smart-start') await unprovision(hub, request.deviceId);
  const node = network.nodes.find(({ nodeId }) => nodeId === request.nodeId);
  if (!node) {
    if (!network.nodes.some(({ deviceId }) => deviceId === request.deviceId))
      await drop(db, 'devices', { id: request.deviceId, hubId: request.hubId });
    return failed('The device left the hub before it was set up. Try again.');
  }
  const { deviceId } = node;
  const deviceName = nameOf(node);
  let fault = faultOf(node, request, hub.securityFailures.get(node.nodeId));

  if (!fault && !(node.ready && node.interviewStage === 'Complete')) {
    if (request.stop === 'cancelled') fault = 'The pairing was cancelled after the device had joined.';
    else if (ageMs > LONGEST_WAIT_MS) fault = 'The device joined, but never finished its setup.';
    else if (node.canSleep)
      return pending(`Wake the ${request.category} with its button, so that it can finish its setup`);
    else return pending('The device has joined, and the hub is setting it up');
  }
  if (fault) {
    if ((await find(db, 'devices', { id: deviceId }))?.paired) return failed(fault);
    return {
      ...failed(`${fault} Remove it from the unit, then pair again.`),
      stray: { deviceId, deviceName },
    };
  }

  const hasKeypad = node.endpoints[0]?.commandClasses.some(({ id }) => id === USER_CODE_CLASS);
  const takesCodes = categoryOf(node) === 'lock' && hasKeypad ? 1 : 0;
  await change(
    db,
    'devices',
    { id: deviceId, hubId: request.hubId },
    { name: deviceName, paired: 1, takesCodes },
  );
  const movedFrom = request.movedFrom ? await placeOf(db, request.movedFrom) : undefined;
  return { state: 'paired', deviceId, deviceName, movedFrom };
}

import { DEVICE_CATEGORIES } from '@smart-home/domain/rules/pairing';
import { Z_WAVE_CATEGORIES } from '../labels/zwave';
import type { Node } from './network';
import type { Request } from './store';

// Whether the device that joined is the one that the task needs.

/** Z-Wave's security classes, strongest first: S2 Access Control, Authenticated and Unauthenticated. */
export const S2_CLASSES = [2, 1, 0];
const ACCESS_CONTROL = 2;

const ANOTHER_DEVICE = 'A different device joined: its button was pressed, or the label is not its own.';
/** By the driver's SecurityBootstrapFailure. It cancels when a device's DSK is not the label's. */
const SECURITY_FAILURES: Record<number, string> = {
  0: ANOTHER_DEVICE,
  1: 'The device joined without security, because the hub has no security keys. Ask an admin to set them.',
  3: 'The device joined without security, because the key exchange timed out. Bring it closer to the hub.',
  6: 'The device joined without security, because the PIN was wrong. Check the first five digits of its DSK.',
};

export function categoryOf({ deviceClass }: Node): string {
  return Z_WAVE_CATEGORIES[deviceClass?.generic.key ?? 0] ?? 'device';
}

export function nameOf(node: Node): string {
  const { deviceConfig: known } = node;
  return known ? `${known.manufacturer} ${known.label}` : `Z-Wave ${categoryOf(node)}`;
}

/** An organization's own category, such as "dimmer", could mean any kind. */
export function wrongKind(actual: string, expected: string): string | undefined {
  if (actual === expected || !DEVICE_CATEGORIES.some((category) => category === expected)) return undefined;
  return actual === 'device'
    ? `This device is not a ${expected}.`
    : `This is a ${actual}, but the task needs a ${expected}.`;
}

export function faultOf(
  node: Node,
  request: Request,
  securityFailure: number | undefined,
): string | undefined {
  const security = node.highestSecurityClass ?? -1;
  if (!S2_CLASSES.includes(security)) {
    return (
      SECURITY_FAILURES[securityFailure ?? -1] ??
      'A device joined without S2 security: it has none, its PIN was wrong, or it is not the one on the label.'
    );
  }
  if (node.deviceId !== request.deviceId) return ANOTHER_DEVICE;
  const needed = categoryOf(node) === 'lock' ? ACCESS_CONTROL : (request.security ?? 0);
  if (security < needed)
    return 'The device joined with weaker security than it should have. Ask an admin to check the hub’s keys.';
  return wrongKind(categoryOf(node), request.category);
}

import type { Label } from '../labels/label';
import { readLabel } from '../labels/readLabel';
import type { Failed, PairingRequest } from '../platform/platform';
import { S2_CLASSES, wrongKind } from './checks';
import type { Bridge } from './context';
import { failed } from './requests';

/** The device that a pairing's label names. A hub has no `label`. */
export interface Target {
  deviceId: string;
  label?: Label;
  security?: number;
}

export async function readTarget(
  bridge: Bridge,
  { code, deviceCategory }: PairingRequest,
): Promise<Target | Failed> {
  const label = await readLabel(code, deviceCategory);
  const hubId = await bridge.hubs.find(code);
  const kind = hubId ? 'hub' : 'refusal' in label ? undefined : label.category;
  const mismatch = kind && wrongKind(kind, deviceCategory);
  if (mismatch) return failed(`${mismatch} Scan the ${deviceCategory}’s own label.`);
  if (hubId) return { deviceId: hubId };
  if (deviceCategory === 'hub')
    return failed('This hub is not on the bridge’s list. Check its serial, or ask an admin to add it.');
  if ('refusal' in label) return failed(label.refusal);
  const { serial, zWave } = label;
  if (!zWave)
    return failed(
      'A Z-Wave hub cannot pair by this code. Scan the device’s Z-Wave QR code, or type its whole DSK.',
    );
  const security = S2_CLASSES.find((strongest) => zWave.securityClasses.includes(strongest));
  return { deviceId: serial, label, security };
}

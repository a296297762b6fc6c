import { parseQRCodeString } from '@zwave-js/core/qr';
import { readLabel } from '../labels/readLabel';
import type { Failed, PairingRequest } from '../platform/platform';
import { S2_CLASSES, wrongKind } from './checks';
import type { Bridge } from './context';
import { DSK, withoutPin } from './network';
import { failed } from './requests';

/** The device that a pairing's label names. A hub has no `code`. */
export interface Target {
  deviceId: string;
  code?: string;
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

  if (DSK.test(label.code)) return { deviceId: withoutPin(label.code), code: label.code };
  const qr = await parseQRCodeString(label.code).catch(() => undefined);
  if (!qr)
    return failed(
      'A Z-Wave hub cannot pair by this code. Scan the device’s Z-Wave QR code, or type its whole DSK.',
    );
  const security = S2_CLASSES.find((strongest) => qr.requestedSecurityClasses.includes(strongest));
  return { deviceId: withoutPin(qr.dsk), code: label.code, security };
}

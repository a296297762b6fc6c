import { hasInstallCodeCrc } from './checkDigits';
import { type Reading, withoutSeparators } from './label';

/** The makers' forms. */
const FORMS = [
  /(?:Z|\$A):(?<eui>[0-9A-F]{16})\$I:(?<key>[0-9A-F]+)/,
  /^\|?(?<eui>[0-9A-F]{16})\|(?<key>[0-9A-F]+)\|?$/,
  /^HUE:Z:(?<key>[0-9A-F]+) ?M:(?<eui>[0-9A-F]{16})/,
  /(?<eui>[0-9A-F]{16})DLK(?<key>[0-9A-F]+)$/,
];
const BROKEN_FORM = /\$I:|^HUE:Z:|^G\$M:|^Z:[0-9A-F]{16}|^[0-9A-F]{12,}\||\|[0-9A-F]{24,}/;

/** Lengths in hex digits. Some makers leave the four digits of the CRC off. */
const WITH_CRC = [16, 20, 28, 36];
const WITHOUT_CRC = [12, 24, 32];

const CUT_SHORT = { refusal: 'This Zigbee code is cut short or mistyped. Scan it again.' };

export function readZigbee(text: string): Reading | undefined {
  const compact = withoutSeparators(text).toUpperCase();
  for (const form of FORMS) {
    const { eui, key } = form.exec(compact)?.groups ?? {};
    if (!eui || !key) continue;
    // What was scanned goes on untouched. What was typed with spaces goes on in the common form.
    const untouched = form.exec(text)?.groups?.key === key;
    return fromParts(eui, key, untouched ? text : undefined);
  }
  if (BROKEN_FORM.test(compact)) return CUT_SHORT;

  const hex = compact.replaceAll(':', '');
  if (!/^[0-9A-F]+$/.test(hex)) return undefined;
  if (hex.length === 52) {
    // The address and the install code, typed one after the other.
    const [eui, key] = [hex.slice(0, 16), hex.slice(16)];
    return hasInstallCodeCrc(key) ? fromParts(eui, key) : CUT_SHORT;
  }
  if (hex.length === 36 || ([20, 28].includes(hex.length) && hasInstallCodeCrc(hex))) {
    return {
      refusal: 'This is an install code alone, which names no device. Scan the Zigbee QR code instead.',
    };
  }
  return undefined;
}

function fromParts(eui: string, key: string, code = `Z:${eui}$I:${key}`): Reading {
  if (![...WITH_CRC, ...WITHOUT_CRC].includes(key.length)) return CUT_SHORT;
  // Only a doubt, because some makers print a wrong CRC and hubs correct it.
  const sound = WITH_CRC.includes(key.length) ? hasInstallCodeCrc(key) : key.length === 32;
  const doubt = sound ? undefined : 'The checksum (CRC) of this Zigbee install code does not match.';
  return { code, serial: eui, hasSecret: true, unique: true, doubt };
}

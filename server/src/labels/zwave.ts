import { parseQRCodeString, QRCodeVersion } from '@zwave-js/core/qr';
import { type Label, masked, type Reading, withoutSeparators } from './label';

const MAX_BLOCK = 65_535;
const SHORTEST_QR = 90;

/** Z-Wave's generic device classes, for those that clearly are one of our categories. */
export const Z_WAVE_CATEGORIES: Record<number, string> = {
  0x07: 'sensor',
  0x08: 'thermostat',
  0x10: 'switch',
  0x11: 'switch',
  0x20: 'sensor',
  0x21: 'sensor',
  0x40: 'lock',
  0xa1: 'sensor',
};

export async function readZWaveQr(text: string): Promise<Reading | undefined> {
  const code = withoutSeparators(text);
  // Lead-in and version, checksum, security classes, then the PIN.
  const startsLikeOne = /^900[01][0-6]\d{4}[0-2]\d{2}[0-6]\d{4,}$/.test(code);
  if (!startsLikeOne && !/900[01]\d{48}/.test(code)) return undefined;
  if (code.length < 30) {
    return masked('Code', text, 'This looks like the start of a Z-Wave QR code, with the rest missing.');
  }
  try {
    const { dsk, genericDeviceClass, version, requestedSecurityClasses } = await parseQRCodeString(code);
    const form = version === QRCodeVersion.SmartStart ? 'smart-start' : 's2';
    const zWave = { form, securityClasses: requestedSecurityClasses } as const;
    return { ...fromDsk(dsk), code, category: Z_WAVE_CATEGORIES[genericDeviceClass], zWave };
  } catch {
    const cause = code.length < SHORTEST_QR ? 'is cut short' : 'is damaged: its checksum is wrong';
    return { refusal: `This Z-Wave QR code ${cause}. Scan it again, or type the DSK printed beside it.` };
  }
}

export function readDsk(text: string): Reading | undefined {
  const key = text.replace(/^(zws2)?dsk ?[: ] ?/i, '');
  const named = key !== text;
  const digits = withoutSeparators(key);
  if (!/^\d+$/.test(digits)) {
    return named ? { refusal: 'A Z-Wave DSK has only digits. Check it against the label.' } : undefined;
  }
  if (digits.length === 40) {
    const blocks = digits.match(/\d{5}/g) ?? [];
    const wrong = blocks.findIndex((block) => Number(block) > MAX_BLOCK);
    if (wrong < 0) return fromDsk(blocks.join('-'));
    return { refusal: `Block ${wrong + 1} of this Z-Wave DSK is too high. Check it against the label.` };
  }
  const blocks = key.split(/[ -]+/).filter((block) => block.length === 5 && Number(block) <= MAX_BLOCK);
  if (named || blocks.length >= 5) {
    return {
      refusal: `A Z-Wave DSK has 40 digits, and this has ${digits.length}. Check it against the label.`,
    };
  }
  if (blocks.length >= 3 || Math.abs(digits.length - 40) === 1) {
    return masked(
      'Code',
      text,
      `This looks like a Z-Wave DSK, but has ${digits.length} digits instead of 40.`,
    );
  }
  return undefined;
}

/** A DSK's first block is its PIN. */
export const withoutPin = (dsk: string): string => dsk.slice('00000-'.length);

function fromDsk(dsk: string): Label {
  const zWave = { form: 'dsk', securityClasses: [] } as const;
  return { code: dsk, serial: withoutPin(dsk), hasSecret: true, unique: true, zWave };
}

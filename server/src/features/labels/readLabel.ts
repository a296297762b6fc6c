import { DEVICE_CATEGORIES } from '@smart-home/domain/rules/pairing';
import { LIMITS } from '@smart-home/domain/rules/limits';
import { hasGtinCheckDigit } from './checkDigits';
import { GROUP_SEPARATOR, readGs1 } from './gs1';
import { readHomeKit } from './homeKit';
import { type Label, masked, type Reader, type Reading, withoutSeparators } from './label';
import { readMatterDigits, readMatterQr } from './matter';
import { readZigbee } from './zigbee';
import { readDsk, readZWaveQr } from './zwave';

/** In this order: a link can quote any code, and a run of digits is also a run of hex. */
const READERS: Reader[] = [
  readGs1,
  refuseLink,
  readMatterQr,
  readHomeKit,
  readZWaveQr,
  readDsk,
  readMatterDigits,
  readZigbee,
];

/** Reads whatever was scanned or typed for a task that expects this category. It never throws. */
export async function readLabel(input: string, expectedCategory: string): Promise<Reading> {
  const text = tidy(input);
  for (const read of READERS) {
    const reading = await read(text);
    if (reading) return 'refusal' in reading ? reading : withCategoryDoubt(reading, expectedCategory);
  }
  return readSerial(text.replaceAll(GROUP_SEPARATOR, ' ').trim());
}

/** The same for every way of writing one device's serial or address. Null when the label cannot tell. */
export function deviceKey(label: Label): string | null {
  return label.unique ? label.serial.toUpperCase().replace(/[ :-]/g, '') : null;
}

/** Undoes what keyboards, clipboards and scanners add. */
function tidy(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/(?:(?!\u001d)[\s\p{Cc}])+/gu, ' ')
    .trim()
    .replace(/^\](d2|C1|Q3|e0)/, GROUP_SEPARATOR)
    .replace(/^\][A-Za-z]\d ?/, '');
}

function refuseLink(text: string): Reading | undefined {
  if (!/^(www\.|wifi:|mailto:|(?!x-?hm:)[a-z][a-z\d+.-]*:\/\/)|https?:\/\//i.test(text)) return undefined;
  return {
    refusal: 'This is a link, not a device’s code. Scan the setup code or serial on the device itself.',
  };
}

function readSerial(text: string): Reading {
  if (text.length < LIMITS.serialMin || text.length > LIMITS.serialMax) {
    const cause = text.length < LIMITS.serialMin ? 'short' : 'long';
    return {
      refusal: `This is too ${cause}: a serial has ${LIMITS.serialMin}–${LIMITS.serialMax} characters.`,
    };
  }
  if (/\b(pin|passcode|password|(setup|install|pairing) code)\b ?[:= ] ?\w/i.test(text)) {
    return masked('Code', text, 'This seems to include a PIN or password. Usually the code alone is enough.');
  }
  const digits = withoutSeparators(text);
  const retail = /^(\d{8}|\d{12,14})$/.test(digits) && hasGtinCheckDigit(digits);
  const doubt = retail
    ? 'This looks like the retail barcode on the box, which names the model and not this device.'
    : undefined;
  return { code: text, serial: text, hasSecret: false, unique: true, doubt };
}

function withCategoryDoubt(label: Label, expected: string): Label {
  // An organization's own category, such as "dimmer", could mean any of ours.
  const comparable = DEVICE_CATEGORIES.some((category) => category === expected);
  if (!comparable || !label.category || label.category === expected) return label;
  return {
    ...label,
    doubt: `This label belongs to a ${label.category}, but the task expects a ${expected}.`,
  };
}

import { DEVICE_CATEGORIES } from '@smart-home/domain/rules/pairing';
import { readEnvelope } from './envelope';
import { GROUP_SEPARATOR, readGs1 } from './gs1';
import { readHomeKit } from './homeKit';
import type { Label, Reader, Reading } from './label';
import { readMatterDigits, readMatterQr } from './matter';
import { readSerial } from './serial';
import { readZigbee } from './zigbee';
import { readDsk, readZWaveQr } from './zwave';

/** In this order: a link can quote any code, and a run of digits is also a run of hex. */
const READERS: Reader[] = [
  readEnvelope,
  readGs1,
  refuseLink,
  readMatterQr,
  readHomeKit,
  readZWaveQr,
  readDsk,
  readMatterDigits,
  readZigbee,
];

/** What a sticker prints before a setup code. */
const CAPTION = /^(?:(?:matter|homekit|setup|pairing|code)[ :]+)+/i;

/** Reads whatever was scanned or typed for a task that expects this category. It never throws. */
export async function readLabel(input: string, expectedCategory: string, isSerial = false): Promise<Reading> {
  const text = tidy(input);
  for (const read of READERS) {
    const reading = await read(text.replace(CAPTION, ''), input);
    if (reading) return 'refusal' in reading ? reading : withCategoryDoubt(reading, expectedCategory);
  }
  return readSerial(text.replaceAll(GROUP_SEPARATOR, ' ').trim(), isSerial);
}

/** The same for every way of writing one device's serial or address. Null when the label cannot tell. */
export function deviceKey({ unique, serial, product }: Label): string | null {
  const key = serial.toUpperCase().replace(/^\(01\)\d+\(21\)|[ :-]/g, '');
  if (!unique) return null;
  return product ? `${product}:${key}` : key;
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

function withCategoryDoubt(label: Label, expected: string): Label {
  // An organization's own category, such as "dimmer", could mean any of ours.
  const comparable = DEVICE_CATEGORIES.some((category) => category === expected);
  if (!comparable || !label.category || label.category === expected) return label;
  return {
    ...label,
    doubt: `This label belongs to a ${label.category}, but the task expects a ${expected}.`,
  };
}

import { LIMITS } from '@smart-home/domain/rules/limits';
import { hasGtinCheckDigit } from './checkDigits';
import type { Reading } from './label';
import { isPlain, unknownCode } from './serial';

export const GROUP_SEPARATOR = '\u001d';

/** One field. Those of a fixed length need no separator after them. */
const FIELD = /00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14}|\d{2}[^\u001d]+|\u001d/gy;
const LONGEST_SERIAL = 20;

export const NO_SERIAL = {
  refusal: 'This code names the model, not this device. Scan the label with the serial number.',
};

interface Fields {
  gtin?: string;
  serial?: string;
}

export function readGs1(text: string): Reading | undefined {
  const fields = fromLink(text) ?? fromBrackets(text) ?? fromScan(text);
  if (!fields) return undefined;
  const { gtin = '', serial } = fields;
  if (gtin && !(/^\d{8,14}$/.test(gtin) && hasGtinCheckDigit(gtin))) {
    return { refusal: 'The product number in this GS1 code has a wrong check digit. Scan it again.' };
  }
  if (!serial || serial.length > LONGEST_SERIAL) return NO_SERIAL;
  if (!isPlain(serial)) return unknownCode(text);
  // A short serial only means something beside its product number.
  const shown = serial.length < LIMITS.serialMin ? `(01)${gtin}(21)${serial}` : serial;
  // Its other fields could hold anything.
  return {
    code: text,
    serial: shown,
    product: gtin && gtin.padStart(14, '0'),
    hasSecret: true,
    unique: true,
  };
}

function fromLink(text: string): Fields | undefined {
  const [, gtin, rest = ''] =
    /^https?:\/\/[^?#]*?\/(?:01|gtin)\/(\d{8,14})(\/[^?#\u001d]*)?/i.exec(text) ?? [];
  if (!gtin) return undefined;
  const serial = /^(?:\/[^/]+\/[^/]+)*?\/(?:21|ser)\/([^/]+)/i.exec(rest)?.[1];
  // GS1 serials are printable ASCII, so only those escapes are undone.
  const unescaped = serial?.replace(/%(?!7f)[2-7][\da-f]/gi, decodeURIComponent);
  return { gtin, serial: unescaped?.trim() };
}

function fromBrackets(text: string): Fields | undefined {
  if (!/^\(\d{2,4}\)/.test(text)) return undefined;
  const fields = text.replaceAll(GROUP_SEPARATOR, '').split(/(?=\(\d{2,4}\))/);
  const [gtin, serial] = ['(01)', '(21)'].map((id) =>
    fields
      .find((field) => field.startsWith(id))
      ?.slice(4)
      .trim(),
  );
  return gtin || serial ? { gtin: gtin?.replaceAll(' ', ''), serial } : undefined;
}

function fromScan(text: string): Fields | undefined {
  const fields = text.match(FIELD) ?? [];
  const [gtin, serial] = ['01', '21'].map((id) => fields.find((field) => field.startsWith(id))?.slice(2));
  if (text.includes(GROUP_SEPARATOR)) return gtin || serial ? { gtin, serial: serial?.trim() } : undefined;
  // With no separator to mark it, only a right check digit tells a GS1 code from a long serial.
  const sure = gtin && serial && /^\d{14}$/.test(gtin) && hasGtinCheckDigit(gtin);
  return sure ? { gtin, serial: serial.trim() } : undefined;
}

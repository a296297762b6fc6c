import { hasVerhoeffCheckDigit } from './checkDigits';
import { masked, type Reading, withoutSeparators, withoutSpaces } from './label';

const BASE_38 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-.';
const BYTES_IN_CHUNK: Record<number, number> = { 2: 1, 4: 2, 5: 3 };
const SHORTEST_PAYLOAD = 19;
const PASSCODE = { firstBit: 57n, bits: 27 };
const TRY_AGAIN = 'Scan it again, or type the digits printed beside it.';

export function readMatterQr(text: string): Reading | undefined {
  const payload = /(?:^|[^A-Z0-9])M ?T ?:(.*)/.exec(text.toUpperCase())?.[1];
  if (payload === undefined) return undefined;
  if (payload.includes('*')) {
    return { refusal: 'This Matter code is for a pack of devices. Scan the code on the device itself.' };
  }
  const chars = withoutSpaces(payload);
  if (chars.length < SHORTEST_PAYLOAD) return { refusal: `This Matter QR code is cut short. ${TRY_AGAIN}` };
  const bits = decodeBase38(chars);
  if (bits === undefined) return { refusal: `This Matter QR code is damaged. ${TRY_AGAIN}` };
  if (!isPasscode(Number(BigInt.asUintN(PASSCODE.bits, bits >> PASSCODE.firstBit)))) {
    return { refusal: `This Matter QR code holds a passcode that Matter does not allow. ${TRY_AGAIN}` };
  }
  return masked('Matter QR', `MT:${chars}`);
}

export function readMatterDigits(text: string): Reading | undefined {
  const digits = withoutSeparators(text);
  if (!/^(\d{11}|\d{21})$/.test(digits)) return undefined;
  const low = Number(digits.slice(1, 6));
  const high = Number(digits.slice(6, 10));
  // The first digit says whether ten digits of vendor and product follow.
  const fits = (digits.length === 11 ? /^[0-3]/ : /^[4-7]/).test(digits) && low < 2 ** 16 && high < 2 ** 13;
  if (fits && hasVerhoeffCheckDigit(digits) && isPasscode(high * 2 ** 14 + (low % 2 ** 14))) {
    return masked('Matter code', digits);
  }
  if (!fits && !/^\d{4}[ -]+\d{3}[ -]+\d{4}\b/.test(text)) return undefined;
  // One wrong digit leaves the rest of the passcode readable, so this stays masked when it is confirmed.
  return masked(
    'Code',
    text,
    'This looks like a Matter code with a wrong digit: its check digit does not match.',
  );
}

/** The payload as one little-endian number, or undefined when it is not base 38. */
function decodeBase38(chars: string): bigint | undefined {
  let bits = 0n;
  for (const [at, chunk] of (chars.match(/.{1,5}/g) ?? []).entries()) {
    const values = [...chunk].map((char) => BASE_38.indexOf(char));
    const value = values.reduceRight((total, next) => total * 38 + next, 0);
    const bytes = BYTES_IN_CHUNK[chunk.length];
    if (!bytes || values.includes(-1) || value >= 256 ** bytes) return undefined;
    bits |= BigInt(value) << BigInt(at * 24);
  }
  return bits;
}

/** Matter forbids the passcodes that are easy to guess. */
function isPasscode(passcode: number): boolean {
  return passcode < 99_999_999 && passcode % 11_111_111 !== 0 && ![12_345_678, 87_654_321].includes(passcode);
}

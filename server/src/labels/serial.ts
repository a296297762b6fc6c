import { LIMITS } from '@smart-home/domain/rules/limits';
import { hasGtinCheckDigit } from './checkDigits';
import { type Label, masked, type Reading, withoutSeparators } from './label';
import { readMatterDigits } from './matter';

/** What a sticker prints before its serial or address. */
const CAPTION =
  /^(?:s\/n|(?:sn|serial(?: ?(?:number|no\.?))?|mac(?: address)?|eui(?:-?64)?)(?=[ :#=]))[ :#=]*/i;

/** One word, perhaps with a letter or two after it. */
const ONE_WORD = /^[\p{L}\p{N}][\p{L}\p{N}._/#+-]*(?: [\p{L}\p{N}]{1,2})?$/u;
const ADDRESS = /^[\da-f]{2}(?:(?:[: ][\da-f]{2}){5}|(?:[: ][\da-f]{2}){7})$/i;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

/** What gives a secret away inside one word. */
const SECRET_SHAPES = [
  /(?<![a-z])(?:pin|pop|pwd?|key|dsk|code|token|secret|pass(?:code|word)?)(?![a-z])/i,
  /\d{3}\W\d{2}\W\d{3}|\d{4}\W\d{3}\W\d{4}|(?:\d{5}\W){2}\d{5}/,
  /(?:[\da-f][.-]?){20}/i,
  // Serials are printed in one letter case, and random keys in both.
  /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)[A-Za-z\d+/_]{16,}$/,
];

/** Whether text is known to be one serial or address and no more, which is all that may be stored. */
export function isPlain(text: string): boolean {
  if (ADDRESS.test(text)) return true;
  const rest = text.replace(UUID, ' ');
  return (
    ONE_WORD.test(text) &&
    !SECRET_SHAPES.some((shape) => shape.test(rest)) &&
    !rest.match(/\d+/g)?.some((digits) => readMatterDigits(digits))
  );
}

export function unknownCode(text: string): Label {
  const doubt =
    'This is not one serial or a known setup code. It may hold a secret, so it can be sent but not kept. A serial is typed without spaces.';
  return masked('Code', text, doubt);
}

/** Reads text that is no known code. `isSerial` is the installer's word that bare digits are no PIN. */
export function readSerial(text: string, isSerial: boolean): Reading {
  const serial = text.replace(CAPTION, '');
  const tooLong = serial.length > LIMITS.serialMax && ONE_WORD.test(serial);
  if (tooLong || serial.length < LIMITS.serialMin) {
    const range = `${LIMITS.serialMin}–${LIMITS.serialMax}`;
    return { refusal: `This is too ${tooLong ? 'long' : 'short'}: a serial has ${range} characters.` };
  }
  if (/\b(pin|passcode|password|(setup|install|pairing) code)\b ?[:= ] ?\w/i.test(text)) {
    return masked('Code', text, 'This seems to include a PIN or password. Usually the code alone is enough.');
  }
  if (!isPlain(serial)) return unknownCode(text);

  const digits = withoutSeparators(text);
  if (/^(\d{5}|\d{8})$/.test(digits) && !isSerial) {
    const doubt = `${digits.length} digits alone may be a ${digits.length === 5 ? 'PIN' : 'HomeKit code'}, or a serial.`;
    return { ...masked('Code', text, doubt), maySerial: true };
  }
  const retail = /^\d{12,14}$/.test(digits) && hasGtinCheckDigit(digits);
  const doubt = retail
    ? 'This looks like the retail barcode on the box, which names the model and not this device.'
    : undefined;
  return { code: serial, serial, hasSecret: false, unique: true, doubt };
}

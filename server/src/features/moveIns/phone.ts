import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { errors } from '../../http/errors';

/** E.164 where the country is given. An organization has no country, so a national number keeps its digits. */
export function standardPhone(typed: string): string {
  const digits = parseDigits(typed);
  const hasPlus = /[+＋]/.test(typed);
  if (!hasPlus && !digits.startsWith('00')) {
    if (digits.length >= 7 && digits.length <= 15) return digits;
    throw errors.invalidField('phone', 'Enter one phone number, using the digits 0–9');
  }
  const number = parsePhoneNumberFromString(`+${hasPlus ? digits : digits.slice(2)}`);
  if (number?.isPossible()) return number.number;
  throw errors.invalidField('phone', 'Check the country code and the number of digits');
}

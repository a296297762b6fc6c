import { GROUP_SEPARATOR, NO_SERIAL, readGs1 } from './gs1';
import type { Reading } from './label';
import { isPlain, unknownCode } from './serial';

/** A Data Matrix in the ISO/IEC 15434 envelope. Format 05 holds GS1 fields, and 06 data identifiers. */
export function readEnvelope(text: string, scanned: string): Reading | undefined {
  const [, format, body = ''] = /^\[\)> ?(05|06)(\u001d.*)/.exec(text) ?? [];
  if (!format) return undefined;
  if (format === '05') return readGs1(body);
  const serial = body
    .split(GROUP_SEPARATOR)
    .find((field) => field.startsWith('S'))
    ?.slice(1)
    .trim();
  if (!serial) return NO_SERIAL;
  const code = scanned.trim();
  const fits = /^.{4,64}$/.test(serial) && isPlain(serial);
  // Its other fields could hold anything.
  return fits ? { code, serial, hasSecret: true, unique: true } : unknownCode(code);
}

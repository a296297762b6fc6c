import fc from 'fast-check';
import * as make from './testLabels';

// Generators of labels that hold secrets, for tests.

const BLOCKS = [12001, 23002, 34003, 45004, 56005, 61006, 7007];
const EUI = '5C0272FFFE91A3B7';
const KEYS = ['A1B2C3D4E5F60718293A4B5C6D7E8F90', 'FACEDBEEFCAB0DD50123456789ABCDEF'].map(make.installCode);

export const compact = (text: string): string => text.toUpperCase().replace(/[^0-9A-Z]/g, '');
const eightDigits = fc.integer({ min: 12_345_679, max: 87_654_320 }).filter((n) => n % 11_111_111 !== 0);
const pin = fc.nat(65_535).filter((n) => !compact(make.dskOf(BLOCKS)).includes(make.dskOf([n])));

/** Pairs of a label and its secret. */
export const secretLabel: fc.Arbitrary<string[]> = fc.oneof(
  pin.map((n) => [make.zWaveQr([n, ...BLOCKS]), make.dskOf([n])]),
  pin.map((n) => [make.dskOf([n, ...BLOCKS]), make.dskOf([n])]),
  pin.map((n) => [`zws2dsk:${make.dskOf([n, ...BLOCKS])}`, make.dskOf([n])]),
  eightDigits.map((n) => [make.matterQr(n), make.matterQr(n).slice(3)]),
  eightDigits.map((n) => [make.matterDigits(n), make.matterDigits(n).slice(1, 10)]),
  eightDigits.map((n) => [make.longMatterDigits(n), make.longMatterDigits(n).slice(1, 10)]),
  eightDigits.map((n) => [make.homeKitQr(n), make.homeKitQr(n).slice(7, 16)]),
  eightDigits.map((n) => [String(n).replace(/(...)(..)/, '$1-$2-'), String(n)]),
  fc
    .constantFrom(...KEYS)
    .chain((key) =>
      fc
        .constantFrom(
          `Z:${EUI}$I:${key}`,
          `${EUI}|${key}`,
          `HUE:Z:${key} M:${EUI}`,
          key.replace(/..../g, '$& '),
        )
        .map((text) => [text, key]),
    ),
);

/** Secrets of no known shape: a bare PIN, a bare HomeKit code, a password. */
const bareSecret = fc
  .oneof(
    pin.map((n) => make.dskOf([n])),
    eightDigits.map(String),
    fc.stringMatching(/^[g-z]{2}\d[g-z\d]{5,12}$/),
  )
  .map((secret) => [secret, secret]);

const words = fc.oneof(
  fc.stringMatching(/^[G-Z]{3}[ -~]{0,12}[G-Z]$/),
  fc.constantFrom(
    'TH-20001',
    'MAC: 02:00:5E:10:00:9A CODE',
    '{"sn":"A1","pop"',
    'Lock',
    '(01)04012345000079(21)A',
  ),
);
const gap = fc.constantFrom(' ', ':', ': ', '=', ';', ',', '|', '\n', '\t', ':"');

/** Pairs of arbitrary text with a secret in it, and that secret. */
export const wrappedSecret: fc.Arbitrary<string[]> = fc
  .tuple(fc.oneof(secretLabel, bareSecret), words, gap, words, fc.constantFrom('before', 'after', 'both'))
  .map(([[label, secret = ''], before, between, after, where]) => {
    const parts = [where === 'after' ? [] : before, label, where === 'before' ? [] : after];
    return [parts.flat().join(between), secret];
  });

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasGtinCheckDigit, hasInstallCodeCrc, hasVerhoeffCheckDigit } from './checkDigits';
import { matterDigits } from './testLabels';

test('each check agrees with its textbook example', () => {
  expect(['2363', '123451', '2364'].map(hasVerhoeffCheckDigit)).toEqual([true, true, false]);
  expect(['036000291452', '036000291453'].map(hasGtinCheckDigit)).toEqual([true, false]);
  const digits = Buffer.from('123456789').toString('hex');
  expect([`${digits}6e90`, `${digits}906e`].map(hasInstallCodeCrc)).toEqual([true, false]);
});

test('Verhoeff’s check catches every swap of two neighbours', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_998 }), fc.nat(9), (passcode, at) => {
      const code = matterDigits(passcode);
      const swapped = code.slice(0, at) + code[at + 1] + code[at] + code.slice(at + 2);
      expect(hasVerhoeffCheckDigit(swapped)).toBe(swapped === code);
    }),
    { seed: 1, numRuns: 500 },
  );
});

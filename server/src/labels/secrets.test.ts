import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hideCodes } from './hideCodes';
import { readLabel } from './readLabel';
import * as make from './testLabels';
import { compact, secretLabel, wrappedSecret } from './testSecrets';

const RUNS = { seed: 4, numRuns: 1500 };

/** All of a reading that is stored or shown. */
const visible = ({ serial, doubt, refusal }) => compact([serial, doubt, refusal].join(' '));
const pieces = (secret) => [...compact(secret).matchAll(/(?=(.{5}))/g)].map((match) => match[1]);

function expectHidden(shown, secret) {
  expect(pieces(secret).filter((piece) => shown.includes(piece))).toEqual([]);
}

test('any text gives a refusal or a serial of 4–64 storable characters', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.stringMatching(/^[0-9A-F]{1,40}$/),
    fc.constantFrom(
      'MT:',
      'X-HM://',
      '9001',
      '(01)',
      '(21)',
      ']d2',
      '\u001d',
      '$I:',
      'Z:',
      '|',
      '%',
      '\ud800',
    ),
    fc.constantFrom('\0', 'zws2dsk:', `https://a.example/01/${make.gtin('0401234500007')}/21/`, '%00', '%ff'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 6 }), async (fragments) => {
      const reading = await readLabel(fragments.join(''), 'lock');
      if ('refusal' in reading) expect(reading.refusal).toMatch(/\w+ \w+/);
      else expect(reading.serial).toMatch(/^[^\p{Cc}\p{Cs}]{2,64}$/u);
      expect(reading.serial?.length ?? 4).toBeGreaterThanOrEqual(4);
    }),
    { ...RUNS, numRuns: 5000 },
  );
});

test('a secret never shows, however its code is typed', async () => {
  const space = fc.constantFrom('', ' ', '\n', '\r\n', '\u00a0', '\u200b');
  await fc.assert(
    fc.asyncProperty(secretLabel, space, space, fc.boolean(), async ([text, secret], around, gap, lower) => {
      const spaced = text.includes('-') ? text.replaceAll('-', `${gap}-`) : text.replace(/.{4}/g, `$&${gap}`);
      const typed = around + (lower ? spaced.toLowerCase() : spaced) + around;
      expectHidden(visible(await readLabel(typed, 'lock')), secret);
    }),
    RUNS,
  );
});

test('a secret never shows, whatever text is around it', async () => {
  await fc.assert(
    fc.asyncProperty(wrappedSecret, async ([text, secret]) => {
      expectHidden(visible(await readLabel(text, 'lock')), secret);
    }),
    { ...RUNS, numRuns: 5000 },
  );
});

test('a long code that lost its last few characters still hides its secret', async () => {
  const long = secretLabel.filter(([text]) => /^(9001|MT|X-HM|Z:|HUE|zws)/.test(text));
  await fc.assert(
    fc.asyncProperty(long, fc.integer({ min: 1, max: 12 }), async ([text, secret], lost) => {
      expectHidden(visible(await readLabel(text.slice(0, -lost), 'lock')), secret);
    }),
    RUNS,
  );
});

test('a platform message that quotes a code, or only its secret, is masked', () => {
  fc.assert(
    fc.property(secretLabel, ([text, secret]) => {
      for (const quoted of [text, secret, encodeURIComponent(text.replaceAll(' ', '-'))]) {
        expectHidden(compact(hideCodes(`Could not use "${quoted}".`)), secret);
      }
    }),
    RUNS,
  );
});

test('the rest of a platform message stays readable', () => {
  expect(hideCodes('Bad PIN 40817 after 120 s (error 42). Move the Z-Wave hub within 3 m.')).toBe(
    'Bad PIN ••••• after 120 s (error 42). Move the Z-Wave hub within 3 m.',
  );
});

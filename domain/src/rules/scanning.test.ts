import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseCode, FRAME, type Sighting } from './scanning';

const SETUP = ['MT:Y.K9042C00KA0648G00', 'X-HM://0023ISYWYK2QD', `9001${'0'.repeat(86)}`];
const SERIALS = ['LK-20931', 'BE469ZP', '\u001d21A77'];
const RETAIL = ['043156171972', 'https://example.com/manual'];
const SEEDED = { seed: 14, numRuns: 500 };

const share = fc.integer({ min: -40, max: 140 }).map((percent) => (percent + 0.5) / 100);
const code = fc.constantFrom(...SETUP, ...SERIALS, ...RETAIL);
const sighting = fc.record({ code, at: fc.option(fc.record({ x: share, y: share }), { nil: undefined }) });
const scene = fc.uniqueArray(sighting, { selector: (each) => each.code, maxLength: 5 });
const ignored = fc.array(code, { maxLength: 3 });

const isOutside = ({ at }: Sighting) =>
  at !== undefined && (Math.abs(at.x - 0.5) > FRAME.width / 2 || Math.abs(at.y - 0.5) > FRAME.height / 2);
const at = (code: string, x: number): Sighting => ({ code, at: { x, y: 0.5 } });

test('what is outside the frame or ignored changes no choice, and neither does the order', () => {
  fc.assert(
    fc.property(scene, ignored, (seen, skipped) => {
      const rest = seen.filter((each) => !isOutside(each) && !skipped.includes(each.code)).reverse();
      const expected = rest.length > 0 ? chooseCode(rest, []) : { action: 'wait' };
      expect(chooseCode(seen, skipped)).toMatchObject(expected);
    }),
    SEEDED,
  );
});

test('a code is sent unasked exactly when it is the one setup code, and known to be in the frame', () => {
  fc.assert(
    fc.property(scene, (seen) => {
      const setup = seen.filter((each) => SETUP.includes(each.code) && !isOutside(each));
      const choice = chooseCode(seen, []);
      const sent = choice.action === 'send' ? choice.code : undefined;
      expect(sent).toBe(setup.length === 1 && setup[0].at ? setup[0].code : undefined);
      if (setup.length > 1) expect(choice).toEqual({ action: 'wait', because: 'crowded' });
    }),
    SEEDED,
  );
});

test.each([
  ['the serial nearest the middle', [at('BE469ZP', 0.3), at('LK-20931', 0.55)]],
  [
    'a serial before the box’s barcode or a link',
    [...RETAIL.map((each) => at(each, 0.5)), at('LK-20931', 0.8)],
  ],
  ['a serial in the frame before one with no known place', [{ code: 'BE469ZP' }, at('LK-20931', 0.8)]],
  ['no code that has left the frame', [at(SETUP[0], 0.5), at('LK-20931', 0.7), at(SETUP[0], 0.95)]],
])('it offers %s', (_, seen) => {
  expect(chooseCode(seen, [])).toMatchObject({ action: 'offer', code: 'LK-20931' });
});

test('it says why it waits, and ignores a typed serial in any letter case', () => {
  expect(chooseCode([at('LK-20931', 0.95)], [])).toEqual({ action: 'wait', because: 'outside' });
  expect(chooseCode([at('LK-20931', 0.5)], [' lk-20931'])).toEqual({ action: 'wait', because: 'ignored' });
});

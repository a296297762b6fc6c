import { describe, expect, test } from 'vitest';
import { deviceKey, readLabel } from './readLabel';
import * as make from './testLabels';

const BLOCKS = [40817, 2, 65535, 31009, 777, 18260, 50505, 9041];
const DSK = make.dskOf(BLOCKS);
const SHOWN_DSK = '00002-65535-31009-00777-18260-50505-09041';
const QR = make.zWaveQr(BLOCKS);
const EUI = '5C0272FFFE91A3B7';
const KEY = make.installCode('A1B2C3D4E5F60718293A4B5C6D7E8F90');
const GTIN = make.gtin('0401234500007');
const MATTER = make.matterDigits(61_803_398);

const read = (text, category = 'lock') => readLabel(text, category);
const wrongLastDigit = (digits) => digits.slice(0, -1) + ((Number(digits.at(-1)) + 1) % 10);

describe('a good label gives its serial and no question', () => {
  test.each([
    ['Z-Wave QR', QR, SHOWN_DSK],
    ['Z-Wave QR with a scanner’s prefix', `]Q1${QR}\r\n`, SHOWN_DSK],
    ['DSK', DSK, SHOWN_DSK],
    ['DSK with its scheme', `ZWS2DSK:${DSK}`, SHOWN_DSK],
    ['DSK with its caption, over two lines', `DSK: ${DSK.replace('-00777', '\n00777')}`, SHOWN_DSK],
    ['Matter QR', make.matterQr(61_803_398), 'Matter QR •••••'],
    ['Matter digits', MATTER, 'Matter code •••••'],
    ['long Matter digits', make.longMatterDigits(61_803_398), 'Matter code •••••'],
    ['Zigbee', `Z:${EUI}$I:${KEY}%G$M:Acme`, EUI],
    ['Zigbee without a CRC', `Z:${EUI}$I:${KEY.slice(0, 32)}`, EUI],
    ['Zigbee with a bar', `${EUI}|${KEY}`, EUI],
    ['Zigbee from Aqara', `G$M:120$S:44X0917$D:00000000001A2B3C%Z$A:${EUI}$I:${KEY}`, EUI],
    ['Zigbee from Hue', `HUE:Z:${KEY} M:${EUI} D:L1204 A:3310`, EUI],
    ['Zigbee from Bosch', `RB01SG0D8${'0'.repeat(31)}${EUI}DLK${KEY}`, EUI],
    ['Zigbee typed from print', `${EUI} ${KEY.replace(/..../g, '$& ')}`.toLowerCase(), EUI],
    ['HomeKit QR', make.homeKitQr(27_182_818), 'HomeKit QR •••••'],
    ['HomeKit digits', '271-82-818', 'HomeKit code •••••'],
    ['HomeKit digits in two rows', '2718\n2818', 'Code •••••'],
    ['GS1 in brackets', `(01) ${GTIN} (17) 290101 (21) LK-7731`, 'LK-7731'],
    ['GS1 as Android scans it', `\u001d01${GTIN}10B21\u001d21LK7731`, 'LK7731'],
    ['GS1 with no marker', `01${GTIN}1127010521LK7731`, 'LK7731'],
    ['GS1 with a short serial', `(01)${GTIN}(21)7`, `(01)${GTIN}(21)7`],
    ['GS1 link', `https://example.com/p/01/${GTIN}/10/21/21/LK%2F7731?17=290101`, 'LK/7731'],
    ['Zigbee with a bar at each end', `|${EUI}|${KEY}|`, EUI],
    [
      'Matter digits with their caption',
      `Matter ${MATTER.replace(/(....)(...)/, '$1-$2-')}`,
      'Matter code •••••',
    ],
    [
      'an ISO 15434 envelope',
      `[)>\u001e06\u001d1PTH-88\u001dS7730B0412\u001d1T${'7'.repeat(50)}\u001e\u0004`,
      '7730B0412',
    ],
    ['GS1 in that envelope', `[)>\u001e05\u001d01${GTIN}\u001d21LK7731\u001e\u0004`, 'LK7731'],
    ['a serial with its caption', 'S/N:EC31B8842D', 'EC31B8842D'],
    ['eight digits captioned as a serial', 'Serial no. 27182818', '27182818'],
    ['a serial that starts like a caption', 'SN7311', 'SN7311'],
    ['MAC address with its caption', 'MAC: 02:00:5E:10:00:9A', '02:00:5E:10:00:9A'],
    ['MAC address', ' 02:00:5e:10:00:9a\n', '02:00:5e:10:00:9a'],
    ['plain serial', '\u200bHB–20419 c\u00a0', 'HB-20419 c'],
    ['eleven digits that cannot be Matter’s', '98765432109', '98765432109'],
    ['shortest serial', 'A123', 'A123'],
    ['longest serial', 'X'.repeat(64), 'X'.repeat(64)],
  ])('%s', async (_, text, serial) => {
    const label = await read(text);
    expect(label).toMatchObject({ serial });
    expect(label.doubt).toBeUndefined();
  });
});

test.each([
  [` ${QR.replace(/.{30}/g, '$&\n')}`, QR],
  [DSK.replaceAll('-', ' '), DSK],
  [make.matterQr(61_803_398).toLowerCase(), make.matterQr(61_803_398)],
  [MATTER.replace(/(....)(...)/, '$1-$2-'), MATTER],
  ['２７１ ８２ ８１８', '271-82-818'],
  [`z:${EUI}$i:${KEY.replace(/..../g, '$&-')}`, `Z:${EUI}$I:${KEY}`],
  [`HUE:Z:${KEY} M:${EUI} D:L1204`, `HUE:Z:${KEY} M:${EUI} D:L1204`],
])('the platform gets the whole code in its standard form (%#)', async (text, code) => {
  expect(await read(text)).toMatchObject({ code });
});

describe('a broken label is refused with the cause', () => {
  test.each([
    ['Z-Wave QR with a wrong digit', wrongLastDigit(QR), /checksum/],
    ['half a Z-Wave QR', QR.slice(0, 60), /cut short/],
    ['DSK with a block too high', DSK.replace('31009', '71009'), /Block 4/],
    ['DSK with a digit missing', DSK.slice(0, -1), /this has 39/],
    ['half a Matter QR', make.matterQr(61_803_398).slice(0, 15), /cut short/],
    ['Matter QR with a stray character', `${make.matterQr(61_803_398).slice(0, -1)}_`, /damaged/],
    ['Matter QR with a forbidden passcode', make.matterQr(33_333_333), /passcode/],
    ['Matter pack', `${make.matterQr(61_803_398)}*${make.matterQr(14_142_135).slice(3)}`, /device itself/],
    ['half a Zigbee QR', `Z:${EUI}$I:${KEY.slice(0, 17)}`, /cut short/],
    ['install code alone', KEY.replace(/..../g, '$& '), /Zigbee QR/],
    ['half a HomeKit QR', make.homeKitQr(27_182_818).slice(0, 14), /cut short/],
    ['GS1 with a wrong check digit', `(01)${wrongLastDigit(GTIN)}(21)LK7731`, /check digit/],
    ['GS1 with no serial', `(01)${GTIN}(10)B21`, /names the model/],
    ['link', `https://example.com/help?code=${make.matterQr(61_803_398)}`, /link/],
    ['Wi-Fi card', 'WIFI:S:Lobby;T:WPA;P:hunter22;;', /link/],
    ['three characters', ' A12 ', /too short.*4–64/],
    ['sixty-five characters', 'X'.repeat(65), /too long.*4–64/],
  ])('%s', async (_, text, cause) => {
    expect(await read(text)).toEqual({ refusal: expect.stringMatching(cause) });
  });
});

describe('a doubtful label asks, and stays masked if it could be a secret', () => {
  test.each([
    ['retail barcode', make.gtin('401234500007'), /retail barcode/, make.gtin('401234500007')],
    ['mistyped Matter digits', wrongLastDigit(MATTER), /check digit/, 'Code •••••'],
    ['a dimmer for a lock', make.zWaveQr(BLOCKS, make.Z_WAVE_CLASS.dimmer), /switch.*lock/, SHOWN_DSK],
    ['Zigbee with a wrong CRC', `${EUI}|${KEY.slice(0, 32)}0000`, /CRC/, EUI],
    ['the start of a DSK', DSK.slice(0, 17), /15 digits/, 'Code •••••'],
    ['an address and a key', `MAC: 5C0272FFFE91A3 CODE: ${KEY}`, /secret/, 'Code •••••'],
    ['JSON', '{"sn":"TH-31528","pop":"q7r2m9xk"}', /secret/, 'Code •••••'],
    ['two words', 'TH-31528 q7r2m9xk', /secret/, 'Code •••••'],
    ['a long unknown code', `v=2;id=TH-31528;k=${'q7r2m9xk'.repeat(9)}`, /secret/, 'Code •••••'],
    ['a GS1 serial with more after it', `(01)${GTIN}(21)LK7731 40817`, /secret/, 'Code •••••'],
    ['five digits', '40817', /PIN/, 'Code •••••'],
    ['eight digits', '27182818', /HomeKit/, 'Code •••••'],
    ['a serial with its PIN', 'SN 44X0917 PIN: 40817', /PIN/, 'Code •••••'],
  ])('%s', async (_, text, doubt, serial) => {
    expect(await read(text)).toMatchObject({ serial, doubt: expect.stringMatching(doubt) });
  });
});

test('an organization’s own category raises no doubt', async () => {
  expect((await read(make.zWaveQr(BLOCKS, make.Z_WAVE_CLASS.dimmer), 'dimmer')).doubt).toBeUndefined();
});

test('one device has one key however it is written, and a Matter code has none', async () => {
  const key = async (text) => deviceKey(await read(text));
  expect(await key(QR)).toBe(await key(DSK));
  expect(await key(`${EUI}|${KEY}`)).toBe(await key('5c:02:72:ff:fe:91:a3:b7'));
  expect(await key('S/N:EC31B8842D')).toBe(await key('ec31b8842d'));
  const inBrackets = await key(`(01)${GTIN}(21)LK7731`);
  expect(inBrackets).toBe(await key(`https://example.com/01/${GTIN.slice(1)}/21/lk-7731`));
  expect(inBrackets).not.toBe(await key(`(01)${make.gtin('0401234500008')}(21)LK7731`));
  expect(await key(MATTER)).toBeNull();
});

test('the installer may say that bare digits are a serial, but not that a code is', async () => {
  expect(await read('27182818')).toMatchObject({ maySerial: true });
  expect(await readLabel('27182818', 'lock', true)).toMatchObject({ serial: '27182818', doubt: undefined });
  expect(await readLabel('TH-31528 q7r2m9xk', 'lock', true)).toMatchObject({ serial: 'Code •••••' });
});

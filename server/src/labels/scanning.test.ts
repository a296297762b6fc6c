import { isSetupCode } from '@smart-home/domain/rules/scanning';
import { expect, test } from 'vitest';
import { readLabel } from './readLabel';
import { dskOf, homeKitQr, installCode, matterQr, zWaveQr } from './testLabels';

const BLOCKS = [40817, 12001, 23002, 34003, 45004, 56005, 61006, 7007];
const [EUI, KEY] = ['00124B0018E1A2B3', installCode('83FED3407A939723A5C639B26916D505')];

test.each([
  matterQr(20202021),
  homeKitQr(51808582),
  zWaveQr(BLOCKS),
  `zws2dsk:${dskOf(BLOCKS)}`,
  `Z:${EUI}$I:${KEY}`,
  `${EUI}|${KEY}`,
  `HUE:Z:${KEY} M:${EUI}`,
  `${EUI}DLK${KEY}`,
  'LK-20931',
  EUI,
])('the scanner and the reader agree on whether %s is a setup code', async (code) => {
  expect(await readLabel(code, 'lock')).toMatchObject({ hasSecret: isSetupCode(code) });
});

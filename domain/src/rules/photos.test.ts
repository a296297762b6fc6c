import { expect, test } from 'vitest';
import { wallClockIn } from './dates';
import { takenAtFrom } from './photos';

const NOW = '2027-03-14T18:00:00.000Z';
const takenAt = (exif, timeZone = 'America/Chicago') => takenAtFrom(exif, { timeZone }, Date.parse(NOW));

test.each([
  [{ date: '2026:06:12 23:30:00' }, '2026-06-13T04:30:00.000Z'],
  [{ date: '2026:06:12 23:30:00', offset: '+02:00' }, '2026-06-12T21:30:00.000Z'],
  [{ date: '2026:06:12 23:30:00', offset: '   :  ' }, '2026-06-13T04:30:00.000Z'],
  [{ date: '2031:01:01 00:00:00' }, NOW],
  [{ date: '0000:00:00 00:00:00' }, NOW],
  [{ date: '2026:13:45 10:00:00' }, NOW],
  [{ date: '    :  :     :  :  ' }, NOW],
  [{}, NOW],
])('%j dates a photo %s', (exif, expected) => {
  expect(takenAt(exif)).toBe(expected);
});

test('a date with no offset reads the same on the organization’s clock, all year and in any zone', () => {
  for (const timeZone of ['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland']) {
    for (let day = 0; day < 365; day += 1) {
      const date = new Date(Date.UTC(2026, 0, 1 + day)).toISOString().slice(0, 10);
      const stamp = takenAt({ date: `${date.replaceAll('-', ':')} 23:45:00` }, timeZone);
      expect(wallClockIn({ timeZone }, Date.parse(stamp))).toBe(`${date}T23:45`);
    }
  }
});

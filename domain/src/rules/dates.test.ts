import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { todayIn } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Tokyo', 'America/New_York'])(
  'today is the organization’s date on a machine in %s',
  (machineZone) => {
    vi.stubEnv('TZ', machineZone);
    const zones = fc.constantFrom(
      'America/Los_Angeles',
      'Asia/Kolkata',
      'Pacific/Kiritimati',
      'America/Santiago',
    );
    const times = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
    fc.assert(
      fc.property(zones, times, (timeZone, now) => {
        expect(todayIn({ timeZone }, now)).toBe(new Date(now).toLocaleDateString('sv-SE', { timeZone }));
      }),
      { seed: 7, numRuns: 400 },
    );
  },
);

test('a zone that the engine refuses falls back on the server’s offset', () => {
  expect(todayIn({ timeZone: 'Asia/Unheard_Of', utcOffsetMinutes: 330 }, Date.UTC(2027, 2, 14, 19))).toBe(
    '2027-03-15',
  );
});

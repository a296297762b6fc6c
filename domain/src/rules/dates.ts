import { toZonedTime } from 'date-fns-tz/toZonedTime';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export interface Zone {
  timeZone: string;
  /** The server's last word on the offset, for phones whose engine does not know the zone. */
  utcOffsetMinutes?: number;
}

export function isTimeZone(timeZone: string): boolean {
  // date-fns-tz keeps its zones in a plain object, and throws on a name such as "constructor".
  return !(timeZone in {}) && !Number.isNaN(toZonedTime(0, timeZone).getTime());
}

/** A zone that can be chosen. "BST" means several places, and a bare offset misses summer time. */
export function isNamedZone(timeZone: string): boolean {
  return (timeZone === 'UTC' || timeZone.includes('/')) && isTimeZone(timeZone);
}

export function utcOffsetMinutes(zone: Zone, now: number): number {
  const wall = toZonedTime(now, zone.timeZone);
  const wallMinute = Date.UTC(
    wall.getFullYear(),
    wall.getMonth(),
    wall.getDate(),
    wall.getHours(),
    wall.getMinutes(),
  );
  if (Number.isNaN(wallMinute)) return zone.utcOffsetMinutes ?? 0;
  return wallMinute / MINUTE_MS - Math.floor(now / MINUTE_MS);
}

/** The organization's wall clock (`2027-03-14T17:30`), whatever zone this machine is in. */
export function wallClockIn(zone: Zone, now: number): string {
  return new Date(now + utcOffsetMinutes(zone, now) * MINUTE_MS).toISOString().slice(0, 16);
}

/** The organization's calendar date (`2027-03-14`). */
export function todayIn(zone: Zone, now: number): string {
  return wallClockIn(zone, now).slice(0, 10);
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

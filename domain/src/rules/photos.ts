import type { Photo } from '../schemas/photo';
import { utcOffsetMinutes, type Zone } from './dates';
import { hasFile } from './tasks';

const MINUTE_MS = 60_000;

/** How many photos are evidence. The same picture counts once. */
export function countPhotos(photos: Photo[]): number {
  return new Set(photos.filter(hasFile).map(({ id, digest }) => digest ?? id)).size;
}

/** A photo's own date as Exif writes it: `2026:06:12 10:30:00`, and from newer cameras `-05:00`. */
export interface ExifDate {
  date?: unknown;
  offset?: unknown;
}

/** When a library photo was taken, or `now` if it does not say. With no offset, the clock was the organization's. */
export function takenAtFrom({ date, offset }: ExifDate, zone: Zone, now: number): string {
  const written = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(date));
  const clock = written ? `${written.slice(1, 4).join('-')}T${written[4]}` : '';
  const asUtc = Date.parse(`${clock}Z`);
  // A camera whose clock was never set writes zeros.
  if (!(asUtc > 0)) return new Date(now).toISOString();
  const shifted = (near: number): number => asUtc - utcOffsetMinutes(zone, near) * MINUTE_MS;
  const exact = /^[+-]\d\d:\d\d$/.test(String(offset)) && Date.parse(clock + String(offset));
  return new Date(Math.min(exact || shifted(shifted(asUtc)), now)).toISOString();
}

import { shiftDate, wallClockIn, type Zone } from '@smart-home/domain/rules/dates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "Sun, Mar 14, 2027". A calendar date is read and printed in one zone, so it never moves. */
export function fullDate(date: string): string {
  return format(parseISO(date), 'EEE, MMM d, yyyy');
}

/** "Today", "Tomorrow", "Sun, Mar 14", or the full date in another year. */
export function nearDate(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return date.slice(0, 4) === today.slice(0, 4) ? format(parseISO(date), 'EEE, MMM d') : fullDate(date);
}

/** "Mar 14, 2027, 5:30 PM" on the organization's clock. */
export function dateTime(stamp: string, zone: Zone): string {
  return format(parseISO(wallClockIn(zone, Date.parse(stamp))), 'MMM d, yyyy, h:mm a');
}

/** "Sunday, 5:30 PM" in that zone. */
export function dayAndTime(now: number, zone: Zone): string {
  return format(parseISO(wallClockIn(zone, now)), 'EEEE, h:mm a');
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}

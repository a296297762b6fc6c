import { isNamedZone } from '@smart-home/domain/rules/dates';
import { findOptions } from '@/components/ui/findOptions';
import { findZone, zonesStartingWith } from './zones';

const all = zonesStartingWith();
const search = (text: string): string[] => findOptions(all, text).map(({ value }) => value);

test('every zone is one that the server takes, under a label of its own', () => {
  expect(all.filter(({ value }) => !isNamedZone(value))).toEqual([]);
  expect(new Set(all.map(({ label }) => label)).size).toBe(all.length);
});

test('every zone that a phone can be in is found, also by an old name', () => {
  expect(Intl.supportedValuesOf('timeZone').filter((name) => !findZone(name))).toEqual([]);
  expect(findZone('Asia/Calcutta')?.value).toBe('Asia/Kolkata');
  expect(findZone('BST')).toBeUndefined();
});

test.each([
  ['houston', 'America/Chicago'],
  ['America/New_York', 'America/New_York'],
  ['pacific time united states', 'America/Los_Angeles'],
  ['India', 'Asia/Kolkata'],
  ['são paulo', 'America/Sao_Paulo'],
  ['zuri', 'Europe/Zurich'],
  ['utc', 'UTC'],
])('a search for "%s" gives %s first', (text, zone) => {
  expect(search(text)[0]).toBe(zone);
});

test('an abbreviation offers each place that uses it', () => {
  expect(search('BST')).toEqual(expect.arrayContaining(['Europe/London', 'Asia/Dhaka']));
});

import { rawTimeZones } from '@vvo/tzdb';
import type { Searchable } from '@/components/ui/findOptions';

export interface ZoneOption extends Searchable<string> {
  /** Its country and largest cities. */
  places: string;
  /** Every name of this clock, old ones included. */
  aliases: string[];
}

const UTC: ZoneOption = {
  value: 'UTC',
  label: 'UTC',
  keywords: 'Coordinated Universal Time GMT',
  places: 'Coordinated Universal Time',
  aliases: ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'],
};

const cityOf = (name: string): string => name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');

const ZONES: ZoneOption[] = [
  ...rawTimeZones.map(({ name, group, alternativeName, countryName, mainCities, ...short }) => {
    const places = `${countryName}: ${mainCities.join(', ')}`;
    return {
      value: name,
      label: `${cityOf(name)} (${alternativeName})`,
      keywords: [places, ...group, short.abbreviation, short.dstAbbreviation].join(' '),
      places,
      aliases: group,
    };
  }),
  UTC,
].sort((a, b) => a.label.localeCompare(b.label));

export function findZone(name: string): ZoneOption | undefined {
  return ZONES.find(({ value }) => value === name) ?? ZONES.find(({ aliases }) => aliases.includes(name));
}

/** Empty where the phone's setting is no place, such as a bare offset. */
export function phoneZone(): string {
  return findZone(Intl.DateTimeFormat().resolvedOptions().timeZone)?.value ?? '';
}

/** Every zone, with the named ones on top. */
export function zonesStartingWith(...names: string[]): ZoneOption[] {
  return [...new Set([...names.flatMap((name) => findZone(name) ?? []), ...ZONES])];
}

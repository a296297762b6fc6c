import { createHash } from 'node:crypto';
import type { PlatformUnit, UnitAddress } from './platform';

/** Ids for a platform that has no list of units. A label's letter case makes no difference. */
export function unitIdsOf({ property, unitLabel }: UnitAddress): PlatformUnit {
  const propertyId = property.platformId ?? `property-${digest(property.id)}`;
  const label = unitLabel.toLowerCase().replace(/\s+/g, ' ');
  return { propertyId, unitId: `unit-${digest(`${propertyId}/${label}`)}` };
}

function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 10);
}

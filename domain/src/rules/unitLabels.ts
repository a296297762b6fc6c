/** Two labels name the same unit when their keys are equal. */
export function unitKey(unitLabel: string): string {
  return unitLabel.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** A key whose byte order is the order people count in: 2, 10, 23A, B-2, B-10. */
export function unitSortKey(unitLabel: string): string {
  const key = unitKey(unitLabel);
  const counted = key.replace(/\d+/g, (digits) => {
    const value = digits.replace(/^0+(?=\d)/, '');
    return String(value.length).padStart(2, '0') + value;
  });
  // The suffix orders labels that count the same, such as 0103 and 103.
  return `${counted}\u0001${key}`;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function compareUnits(a: string, b: string): number {
  return compareText(unitSortKey(a), unitSortKey(b));
}

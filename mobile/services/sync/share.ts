type Tree = Record<string, unknown>;

const isTree = (value: unknown): value is Tree => typeof value === 'object' && value !== null;

/** `next`, reusing every part of `previous` that is equal, so that React skips what did not change. */
export function share<Value>(previous: unknown, next: Value): Value {
  if (previous === next || !isTree(previous) || !isTree(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;
  const pairs = Object.entries(next).map(([key, value]) => [key, share(previous[key], value)] as const);
  const unchanged =
    pairs.length === Object.keys(previous).length &&
    pairs.every(([key, value]) => key in previous && previous[key] === value);
  if (unchanged) return previous as Value;
  return (Array.isArray(next) ? pairs.map(([, value]) => value) : Object.fromEntries(pairs)) as Value;
}

export function isEqual(a: unknown, b: unknown): boolean {
  return share(a, b) === a;
}

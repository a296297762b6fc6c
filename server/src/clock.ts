/** A clock that runs like the real one, and can be moved. */
export interface MovableClock {
  now(): number;
  advance(ms: number): void;
  set(time: string | number): void;
}

export function movableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance: (ms) => void (offset += ms),
    set: (time) => void (offset = new Date(time).getTime() - Date.now()),
  };
}

import { create } from 'zustand';

export interface Spot {
  x: number;
  y: number;
}

/** A tap that is older was not what changed the screen. */
const RECENT_MS = 1_000;

let lastTap: (Spot & { at: number }) | undefined;

export const useTapShield = create<{ spot: Spot | null }>(() => ({ spot: null }));

export function noteTap(spot: Spot): void {
  lastTap = { ...spot, at: Date.now() };
}

/** For a tap that changes what is under the finger, so that a double tap does not act there too. */
export function shieldTap(): void {
  if (lastTap && Date.now() - lastTap.at < RECENT_MS) useTapShield.setState({ spot: lastTap });
  lastTap = undefined;
}

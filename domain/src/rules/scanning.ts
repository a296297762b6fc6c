/** How long the scanner watches before it chooses, so that every barcode of a sticker is seen. */
export const GATHER_MS = 500;

/** The aiming frame's share of the picture's width and height. It is centred. */
export const FRAME = { width: 0.72, height: 0.8 };

/** One barcode in one camera frame. */
export interface Sighting {
  code: string;
  /** Its middle, from 0 to 1 across the visible picture. An iPhone gives none for Code 39. */
  at?: { x: number; y: number };
}

export type Choice =
  /** `send` goes to the platform at once, and `offer` waits for a tap. `label` is every code in the frame. */
  | { action: 'send' | 'offer'; code: string; label: string[] }
  | { action: 'wait'; because: 'outside' | 'ignored' | 'crowded' };

// By shape only, as the server reads the code. One that is missed here still pairs, with a tap.
const SETUP_CODES = [
  /^MT:/, // Matter
  /^X-HM:\/\//, // HomeKit
  /^900[01]\d{48,}$/, // Z-Wave
  /^(zws2dsk:)?(\d{5}-){7}\d{5}$/i,
  /(Z|\$A):[\dA-F]{16}\$I:|^HUE:Z:|^\|?[\dA-F]{16}\|[\dA-F]{12}|[\dA-F]{16}DLK[\dA-F]{12}/i, // Zigbee
];
const RETAIL_OR_LINK = /^\d{12,13}$|^(https?:|www\.)/i;

export function isSetupCode(code: string): boolean {
  return SETUP_CODES.some((shape) => shape.test(code.trim()));
}

/** 0 in the middle of the frame, and 1 on its edge. A code with no known place counts as on the edge. */
function offCentre({ at }: Sighting): number {
  if (!at) return 1;
  return 2 * Math.max(Math.abs(at.x - 0.5) / FRAME.width, Math.abs(at.y - 0.5) / FRAME.height);
}

const unlikeliness = (sighting: Sighting): number =>
  offCentre(sighting) + (RETAIL_OR_LINK.test(sighting.code) ? 2 : 0);

const plain = (code: string): string => code.trim().toUpperCase();

/** What to do about the barcodes seen in one moment, oldest first. Each counts where it was last seen. */
export function chooseCode(sightings: Sighting[], ignored: string[]): Choice {
  const framed = [...new Map(sightings.map((sighting) => [sighting.code, sighting])).values()]
    .filter((sighting) => offCentre(sighting) <= 1)
    .sort((a, b) => unlikeliness(a) - unlikeliness(b) || a.code.localeCompare(b.code));
  const wanted = framed.filter(({ code }) => !ignored.map(plain).includes(plain(code)));
  const setupCodes = wanted.filter(({ code }) => isSetupCode(code));
  const best = setupCodes[0] ?? wanted[0];

  if (!best) return { action: 'wait', because: framed.length > 0 ? 'ignored' : 'outside' };
  // They may be two devices, and a guess would pair the wrong one.
  if (setupCodes.length > 1) return { action: 'wait', because: 'crowded' };
  const sure = setupCodes.length === 1 && best.at !== undefined;
  return { action: sure ? 'send' : 'offer', code: best.code, label: wanted.map(({ code }) => code) };
}

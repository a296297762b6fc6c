const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;

/** The application segments that say how to draw the picture, by marker and the name that they start with. */
const NEEDED: Partial<Record<number, string>> = { 0xe0: 'JFIF\0', 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

/** An Exif segment that holds an orientation and nothing else. */
function turnedBy(orientation: number): Buffer {
  const segment = Buffer.alloc(36);
  segment.write('ffe100224578696600004d4d002a0000000800010112000300000001', 'hex');
  segment.writeUInt16BE(orientation, 28);
  return segment;
}

/**
 * A JPEG with only its picture, colours and orientation. Cameras put the location in Exif, XMP, IPTC and their
 * own segments, and in what they append to the file. sharp could drop those only by compressing the picture again.
 */
export function withoutMetadata(jpeg: Buffer, orientation = 1): Buffer {
  const kept = [jpeg.subarray(0, 2), ...(orientation > 1 ? [turnedBy(orientation)] : [])];
  let start = nextMarker(jpeg, 2);
  while (start + 4 <= jpeg.length && jpeg[start + 1] !== END_OF_IMAGE) {
    const marker = jpeg.readUInt8(start + 1);
    const end = start + 2 + jpeg.readUInt16BE(start + 2);
    const next = nextMarker(jpeg, end);
    const segment = jpeg.subarray(start, marker === START_OF_SCAN ? next : end);
    if (isNeeded(marker, segment)) kept.push(segment);
    start = next;
  }
  return Buffer.concat([...kept, Buffer.of(MARKER, END_OF_IMAGE)]);
}

function isNeeded(marker: number, segment: Buffer): boolean {
  const name = NEEDED[marker];
  if (name) return segment.toString('latin1', 4, 4 + name.length) === name;
  return marker !== COMMENT && (marker < 0xe0 || marker > 0xef);
}

/** Passes over padding, and the escapes and restart marks inside a scan. */
function nextMarker(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(MARKER, from); at >= 0; at = jpeg.indexOf(MARKER, at + 1)) {
    const code = jpeg[at + 1] ?? 0;
    if (code >= 0xc0 && code !== MARKER && (code < 0xd0 || code > 0xd8)) return at;
  }
  return jpeg.length;
}

import sharp from 'sharp';

/** Stands in every part of a file where a camera writes a location. */
export const PLACE = 'Maple Street';

/** A JPEG that is turned a quarter, with a location in its Exif, its XMP, a comment and a trailer. */
export async function locatedJpeg(
  width: number,
  height: number,
  { orientation = 6, progressive = false } = {},
): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const jpeg = await sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 41/1', GPSMapDatum: PLACE } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`)
    .jpeg({ progressive })
    .toBuffer();
  const place = Buffer.from(PLACE);
  const comment = Buffer.concat([Buffer.of(0xff, 0xfe, 0, place.length + 2), place]);
  return Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2), place]);
}

export function pixelsOf(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg, { autoOrient: true }).raw().toBuffer();
}

import { createHash } from 'node:crypto';
import { ftruncateSync, writeSync } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { LIMITS } from '@smart-home/domain/rules/limits';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError, errors } from '../../http/errors';
import { SERVER_LIMITS } from '../../http/limits';
import { withoutMetadata } from './metadata';

const THUMBNAIL_EDGE = 480;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

export interface PreparedJpeg {
  thumbnail: Buffer;
  digest: string;
}

// Photos take turns, which bounds memory and leaves Node's other threads to the disk and to sign-ins.
const inTurn = pLimit(1);
// They share this, because a buffer that outlives a few awaits is freed only by a full collection.
const room = Buffer.allocUnsafeSlow(LIMITS.photoBytes);

/**
 * Rewrites a file without its metadata, and no larger than the app sends them. It decodes the whole picture, so
 * one that is cut short or is no JPEG is refused.
 */
export function prepareJpeg(file: FileHandle): Promise<PreparedJpeg> {
  return inTurn(async () => {
    const { bytesRead } = await file.read(room, 0, room.length, 0);
    const sent = room.subarray(0, bytesRead);
    const { photo, thumbnail } = await decode(sent);
    // At once, for the same reason. It is flushed later, out of turn.
    for (let at = 0; at < photo.length;) at += writeSync(file.fd, photo, at, photo.length - at, at);
    ftruncateSync(file.fd, photo.length);
    return { thumbnail, digest: digestOf(sent) };
  });
}

/** Phones take the same digest. It guards against a slip, not an attack, and MD5 is the one that they offer. */
export function digestOf(jpeg: Buffer): string {
  return createHash('md5').update(jpeg).digest('hex');
}

const open = (jpeg: Buffer): Sharp => sharp(jpeg, { failOn: 'error', limitInputPixels: false });
const within = (edge: number, jpeg: Buffer): Sharp =>
  open(jpeg).resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

async function decode(sent: Buffer): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  const thumbnailOf = (jpeg: Buffer): Promise<Buffer> =>
    within(THUMBNAIL_EDGE, jpeg).autoOrient().jpeg().toBuffer();
  try {
    const metadata = await open(sent).metadata();
    const { format, width, height, orientation } = metadata;
    if (format !== 'jpeg') throw new Error(`Got ${format}`);
    assertFewEnoughPixels(metadata);
    if (Math.max(width, height) <= LIMITS.photoLongEdge)
      return { thumbnail: await thumbnailOf(sent), photo: withoutMetadata(sent, orientation) };
    // Turning it, or optimizing its coding, would hold the whole picture in memory.
    const reduced = await within(LIMITS.photoLongEdge, sent).jpeg({ optimiseCoding: false }).toBuffer();
    const photo = withoutMetadata(reduced, orientation);
    return { photo, thumbnail: await thumbnailOf(photo) };
  } catch (error) {
    throw error instanceof ApiError ? error : errors.invalid('This file is not a whole JPEG photo');
  }
}

function assertFewEnoughPixels({ width, height, isProgressive }: Metadata): void {
  // A progressive picture is held whole while it is read, at up to 8 bytes a pixel.
  const most = isProgressive ? LIMITS.photoLongEdge ** 2 : SERVER_LIMITS.photoPixels;
  if (width * height <= most) return;
  const kind = isProgressive ? 'A progressive JPEG' : 'A photo';
  throw errors.tooLarge(`${kind} can have at most ${Math.floor(most / 1e6)} megapixels`);
}

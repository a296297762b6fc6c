import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { LIMITS } from '@smart-home/domain/rules/limits';
import sharp from 'sharp';
import { ApiError, errors } from '../../http/errors';
import { SERVER_LIMITS } from '../../http/limits';
import { withoutMetadata } from './metadata';

const THUMBNAIL_EDGE = 480;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

export interface PreparedJpeg {
  thumbnail: Buffer;
  /** Without metadata, and no larger than the app sends them. */
  photo: Buffer;
  digest: string;
}

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * Decodes the whole file, so one that is cut short or is no JPEG is refused. Photos take turns, which
 * bounds memory and leaves Node's other threads to the disk and to sign-ins.
 */
export function prepareJpeg(path: string): Promise<PreparedJpeg> {
  const prepared = lastInLine.then(() => decode(path));
  lastInLine = prepared.catch(() => {});
  return prepared;
}

/** Phones take the same digest. It guards against a slip, not an attack, and MD5 is the one that they offer. */
export function digestOf(jpeg: Buffer): string {
  return createHash('md5').update(jpeg).digest('hex');
}

async function decode(path: string): Promise<PreparedJpeg> {
  const sent = await readFile(path);
  const open = () => sharp(sent, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const within = (edge: number): Promise<Buffer> =>
    open().resize(edge, edge, { fit: 'inside', withoutEnlargement: true }).jpeg().toBuffer();
  try {
    const { format, width, height, orientation } = await open().metadata();
    if (format !== 'jpeg') throw new Error(`Got ${format}`);
    if (width * height > SERVER_LIMITS.photoPixels) {
      throw errors.tooLarge(
        `A photo can have at most ${Math.floor(SERVER_LIMITS.photoPixels / 1e6)} megapixels`,
      );
    }
    const isOversized = Math.max(width, height) > LIMITS.photoLongEdge;
    return {
      thumbnail: await within(THUMBNAIL_EDGE),
      photo: isOversized ? await within(LIMITS.photoLongEdge) : withoutMetadata(sent, orientation),
      digest: digestOf(sent),
    };
  } catch (error) {
    throw error instanceof ApiError ? error : errors.invalid('This file is not a whole JPEG photo');
  }
}

import { LIMITS } from '@smart-home/domain/rules/limits';
import sharp from 'sharp';
import { ApiError, errors } from '../../http/errors';
import { SERVER_LIMITS } from '../../http/limits';

const THUMBNAIL_EDGE = 480;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

export interface PreparedJpeg {
  thumbnail: Buffer;
  /** Only for a photo that came larger than the app sends them. */
  reduced?: Buffer;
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

async function decode(path: string): Promise<PreparedJpeg> {
  const open = () => sharp(path, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const within = (edge: number): Promise<Buffer> =>
    open().resize(edge, edge, { fit: 'inside', withoutEnlargement: true }).jpeg().toBuffer();
  try {
    const { format, width, height } = await open().metadata();
    if (format !== 'jpeg') throw new Error(`Got ${format}`);
    if (width * height > SERVER_LIMITS.photoPixels) {
      throw errors.tooLarge(
        `A photo can have at most ${Math.floor(SERVER_LIMITS.photoPixels / 1e6)} megapixels`,
      );
    }
    const isOversized = Math.max(width, height) > LIMITS.photoLongEdge;
    return {
      thumbnail: await within(THUMBNAIL_EDGE),
      reduced: isOversized ? await within(LIMITS.photoLongEdge) : undefined,
    };
  } catch (error) {
    throw error instanceof ApiError ? error : errors.invalid('This file is not a whole JPEG photo');
  }
}

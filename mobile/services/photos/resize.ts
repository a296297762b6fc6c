import { LIMITS } from '@smart-home/domain/rules/limits';
import type { ExifDate } from '@smart-home/domain/rules/photos';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { newId } from '../ids';
import { onWhite } from './onWhite';

const JPEG_QUALITY = 0.8;
const MAY_BE_TRANSPARENT = /png|webp|gif/;

export interface Resized {
  uri: string;
  digest: string | undefined;
}

/** Makes a JPEG no longer than the limit on its long edge, on white. Never enlarges. */
export async function resizePhoto({ uri, mimeType = '' }: ImagePickerAsset): Promise<Resized> {
  const jpeg = await (MAY_BE_TRANSPARENT.test(mimeType)
    ? flattened(uri)
    : saveWithinLimit(uri, SaveFormat.JPEG));
  return { uri: jpeg, digest: new File(jpeg).md5 ?? undefined };
}

export async function readExifDate({ exif }: ImagePickerAsset): Promise<ExifDate> {
  return { date: exif?.DateTimeOriginal ?? exif?.DateTime, offset: exif?.OffsetTimeOriginal };
}

/** For the picker's and the manipulator's copies in the cache folder. */
export function discardCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It only takes up room, until the system empties that folder.
  }
}

// The manipulator cannot draw a ground on a phone, and Android saves transparency as black.
async function flattened(uri: string): Promise<string> {
  const png = await saveWithinLimit(uri, SaveFormat.PNG);
  const bitmap = new File(Paths.cache, `${newId()}.bmp`);
  try {
    bitmap.write(onWhite(await new File(png).bytes()));
    return await saveWithinLimit(bitmap.uri, SaveFormat.JPEG);
  } finally {
    [png, bitmap.uri].forEach(discardCopy);
  }
}

async function saveWithinLimit(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own figures can be missing, or taken before the photo is turned upright.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > LIMITS.photoLongEdge) {
    image.release();
    const edge = width >= height ? { width: LIMITS.photoLongEdge } : { height: LIMITS.photoLongEdge };
    image = await context.resize(edge).renderAsync();
  }
  try {
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}

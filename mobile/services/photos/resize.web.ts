import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { LIMITS } from '@smart-home/domain/rules/limits';
import type { ExifDate } from '@smart-home/domain/rules/photos';
import { load } from 'exifreader';
import type { ImagePickerAsset } from 'expo-image-picker';
import { color } from '@/constants/theme';
import type { Resized } from './resize';

const JPEG_QUALITY = 0.8;

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** The image manipulator's web version resamples in JavaScript, which freezes the page; the browser does not. */
export async function resizePhoto({ uri }: ImagePickerAsset): Promise<Resized> {
  const image = await createImageBitmap(await blobAt(uri));
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(image.width, image.height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');
  context.fillStyle = color.white;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  const digest = bytesToHex(md5(new Uint8Array(await jpeg.arrayBuffer())));
  return { uri: URL.createObjectURL(jpeg), digest };
}

/** The picker reads no Exif in a browser. */
export async function readExifDate({ uri }: ImagePickerAsset): Promise<ExifDate> {
  const { exif } = load(await (await blobAt(uri)).arrayBuffer(), { expanded: true });
  return {
    date: (exif?.DateTimeOriginal ?? exif?.DateTime)?.description,
    offset: exif?.OffsetTimeOriginal?.description,
  };
}

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}

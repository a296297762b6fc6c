import { LIMITS } from '@smart-home/domain/rules/limits';

const JPEG_QUALITY = 0.8;

/** The image manipulator's web version resamples in JavaScript, which freezes the page; the browser does not. */
export async function resizePhoto(uri: string): Promise<string> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  URL.revokeObjectURL(uri);
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(image.width, image.height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

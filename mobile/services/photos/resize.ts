import { LIMITS } from '@smart-home/domain/rules/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Makes a JPEG no longer than the limit on its long edge, and returns its address. Never enlarges. */
export async function resizePhoto(uri: string): Promise<string> {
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
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}

import type { Photo } from '../schemas/photo';
import { hasFile } from './tasks';

/** How many photos are evidence. The same picture counts once. */
export function countPhotos(photos: Photo[]): number {
  return new Set(photos.filter(hasFile).map(({ id, digest }) => digest ?? id)).size;
}

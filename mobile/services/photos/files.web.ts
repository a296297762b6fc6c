import { createStore, del, get, set } from 'idb-keyval';
import type { PhotoFiles } from '../sync/ports';

const store = createStore('unsent-photos', 'files');
const objectUrls = new Map<string, string>();
const read = (photoId: string): Promise<Blob | undefined> => get(photoId, store);

export const photoFiles: PhotoFiles = {
  async keep(photoId, sourceUri) {
    await set(photoId, await (await fetch(sourceUri)).blob(), store);
    objectUrls.set(photoId, sourceUri);
  },
  has: async (photoId) => (await read(photoId)) !== undefined,
  async remove(photoId) {
    await del(photoId, store);
    URL.revokeObjectURL(objectUrls.get(photoId) ?? '');
    objectUrls.delete(photoId);
  },
  async upload(photoId, url, init) {
    const response = await fetch(url, { method: 'PUT', body: await read(photoId), ...init });
    return { status: response.status, body: await response.text() };
  },
};

/** An address from which an image view can show a kept photo. */
export async function localPhotoUri(photoId: string): Promise<string | undefined> {
  const blob = await read(photoId);
  if (blob && !objectUrls.has(photoId)) objectUrls.set(photoId, URL.createObjectURL(blob));
  return objectUrls.get(photoId);
}

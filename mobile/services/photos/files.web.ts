import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '../sync/ports';
import type { PhotoCopies } from './offlineCopies';

const unsent = createStore('unsent-photos', 'files');
const uploaded = createStore('uploaded-photos', 'files');
const thumbnails = createStore('thumbnails', 'files');
const objectUrls = new Map<string, string>();

async function originalOf(photoId: string): Promise<Blob | undefined> {
  return (await get<Blob>(photoId, unsent)) ?? get<Blob>(photoId, uploaded);
}

/** Unsent work comes first, so uploaded photos give way when the browser has no room. */
async function keepUnsent(photoId: string, blob: Blob | undefined): Promise<void> {
  await set(photoId, blob, unsent).catch(() => clear(uploaded).then(() => set(photoId, blob, unsent)));
}

async function removeFrom(stores: (typeof unsent)[], photoId: string): Promise<void> {
  await Promise.all(stores.map((store) => del(photoId, store)));
  URL.revokeObjectURL(objectUrls.get(photoId) ?? '');
  objectUrls.delete(photoId);
}

export const photoFiles: PhotoFiles = {
  async keep(photoId, sourceUri) {
    await keepUnsent(photoId, await (await fetch(sourceUri)).blob());
    objectUrls.set(photoId, sourceUri);
  },
  has: async (photoId) => (await originalOf(photoId)) !== undefined,
  copy: async (photoId, newPhotoId) => keepUnsent(newPhotoId, await originalOf(photoId)),
  async markUploaded(photoId) {
    const blob = await get<Blob>(photoId, unsent);
    if (blob) await set(photoId, blob, uploaded).finally(() => del(photoId, unsent));
  },
  remove: (photoId) => removeFrom([unsent, uploaded], photoId),
  async upload(photoId, url, { headers, signal, onProgress }) {
    const blob = await originalOf(photoId);
    // fetch reports no progress of an upload.
    const request = new XMLHttpRequest();
    await new Promise((resolve, reject) => {
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
      request.onload = resolve;
      request.onerror = request.onabort = request.ontimeout = reject;
      signal.addEventListener('abort', () => request.abort());
      request.send(blob);
    });
    const serverTime = request.getResponseHeader('X-Server-Time');
    return { status: request.status, body: request.responseText, serverTime };
  },
};

export const photoCopies: PhotoCopies = {
  ids: async () => [...(await keys<string>(uploaded)), ...(await keys<string>(thumbnails))],
  async download(photoId, url, headers) {
    const response = await fetch(url, { headers });
    if (response.headers.get('Content-Type') !== 'image/jpeg') throw new Error('The reply is no photo');
    await set(photoId, await response.blob(), thumbnails);
  },
  remove: (photoId) => removeFrom([uploaded, thumbnails], photoId),
};

/** An address from which an image view can show a photo that this phone holds. */
export async function localPhotoUri(photoId: string, orThumbnail = false): Promise<string | undefined> {
  const blob =
    (await originalOf(photoId)) ?? (orThumbnail ? await get<Blob>(photoId, thumbnails) : undefined);
  if (!blob) return undefined;
  if (!objectUrls.has(photoId)) objectUrls.set(photoId, URL.createObjectURL(blob));
  return objectUrls.get(photoId);
}

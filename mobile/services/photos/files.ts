import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../sync/ports';
import type { PhotoCopies } from './offlineCopies';

// The system may empty the cache folder at any time, but never the documents folder.
const unsent = (): Directory => new Directory(Paths.document, 'unsent-photos');
const uploaded = (): Directory => new Directory(Paths.cache, 'uploaded-photos');
const thumbnails = (): Directory => new Directory(Paths.cache, 'thumbnails');

const fileIn = (folder: Directory, photoId: string): File => new File(folder, `${photoId}.jpg`);

function targetIn(folder: Directory, photoId: string): File {
  folder.create({ idempotent: true });
  return fileIn(folder, photoId);
}

function originalOf(photoId: string): File {
  const file = fileIn(unsent(), photoId);
  return file.exists ? file : fileIn(uploaded(), photoId);
}

function removeFrom(folders: Directory[], photoId: string): void {
  for (const file of folders.map((folder) => fileIn(folder, photoId))) if (file.exists) file.delete();
}

export const photoFiles: PhotoFiles = {
  keep: async (photoId, sourceUri) => new File(sourceUri).move(targetIn(unsent(), photoId)),
  has: async (photoId) => originalOf(photoId).exists,
  copy: async (photoId, newPhotoId) => originalOf(photoId).copy(targetIn(unsent(), newPhotoId)),
  async markUploaded(photoId) {
    const file = fileIn(unsent(), photoId);
    if (file.exists) await file.move(targetIn(uploaded(), photoId));
  },
  remove: async (photoId) => removeFrom([unsent(), uploaded()], photoId),
  async upload(photoId, url, { onProgress, ...init }) {
    const { status, body, headers } = await originalOf(photoId).upload(url, {
      httpMethod: 'PUT',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
      ...init,
    });
    return { status, body, serverTime: new Headers(headers).get('X-Server-Time') };
  },
};

export const photoCopies: PhotoCopies = {
  ids: async () =>
    [uploaded(), thumbnails()].flatMap((folder) =>
      folder.exists ? folder.list().map(({ name }) => name.replace('.jpg', '')) : [],
    ),
  async download(photoId, url, headers) {
    // A download that is cut short leaves a part of the file, so it gets its name last.
    const draft = await File.downloadFileAsync(url, new File(Paths.cache, 'thumbnail.part'), {
      headers,
      idempotent: true,
    });
    await draft.move(targetIn(thumbnails(), photoId));
  },
  remove: async (photoId) => removeFrom([uploaded(), thumbnails()], photoId),
};

/** An address from which an image view can show a photo that this phone holds. */
export async function localPhotoUri(photoId: string, orThumbnail = false): Promise<string | undefined> {
  const files = [originalOf(photoId), ...(orThumbnail ? [fileIn(thumbnails(), photoId)] : [])];
  return files.find(({ exists }) => exists)?.uri;
}

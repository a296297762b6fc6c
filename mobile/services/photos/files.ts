import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../sync/ports';

// The system may empty the cache folder at any time, but never the documents folder.
const folder = (): Directory => new Directory(Paths.document, 'unsent-photos');
const fileOf = (photoId: string): File => new File(folder(), `${photoId}.jpg`);

export const photoFiles: PhotoFiles = {
  async keep(photoId, sourceUri) {
    folder().create({ idempotent: true });
    await new File(sourceUri).move(fileOf(photoId));
  },
  has: async (photoId) => fileOf(photoId).exists,
  async remove(photoId) {
    const file = fileOf(photoId);
    if (file.exists) file.delete();
  },
  upload: (photoId, url, init) => fileOf(photoId).upload(url, { httpMethod: 'PUT', ...init }),
};

/** An address from which an image view can show a kept photo. */
export async function localPhotoUri(photoId: string): Promise<string | undefined> {
  const file = fileOf(photoId);
  return file.exists ? file.uri : undefined;
}

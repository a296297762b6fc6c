import { addressOf } from '@smart-home/domain/api/call';
import type { Photo } from '@smart-home/domain/schemas/photo';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { API_URL } from '@/services/config';
import { sync } from '@/services/device';
import { localPhotoUri } from '@/services/photos/files';
import { useOnline } from './useSync';

type Size = 'thumbnail' | 'full';

async function serverSource(photoId: string, size: Size): Promise<ImageSource> {
  const { path } = addressOf(size === 'full' ? 'GET /photos/:id/file' : 'GET /photos/:id/thumbnail', {
    id: photoId,
  });
  const uri = `${API_URL}/api${path}`;
  // With no signal there may be no token, but the image cache can still answer.
  const token = await sync.accessToken().catch(() => '');
  return { uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } };
}

async function findSource(
  id: string,
  size: Size,
  uploaded: boolean,
  online: boolean,
): Promise<ImageSource | undefined> {
  const uri = await localPhotoUri(id, size === 'thumbnail' || !online).catch(() => undefined);
  if (uri) return { uri };
  return uploaded ? serverSource(id, size) : undefined;
}

/** The file on this phone, or else the server's. Undefined while loading, and when neither has the file. */
export function usePhotoSource(
  photo: Pick<Photo, 'id' | 'uploadState'>,
  size: Size,
): ImageSource | undefined {
  const { id } = photo;
  const uploaded = photo.uploadState === 'uploaded';
  const online = useOnline();
  const [found, setFound] = useState<{ id: string; source: ImageSource | undefined }>();

  useEffect(() => {
    let wanted = true;
    findSource(id, size, uploaded, online).then(
      (source) => wanted && setFound({ id, source }),
      () => wanted && setFound(undefined),
    );
    return () => {
      wanted = false;
    };
  }, [id, uploaded, size, online]);

  return found?.id === id ? found.source : undefined;
}

import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { type FileHandle, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { LIMITS } from '@smart-home/domain/rules/limits';
import sharp from 'sharp';
import { flush, PHOTOS_FOLDER } from '../../runtime/dataFolder';
import { errors } from '../../http/errors';
import { megabytes } from '../../http/limits';
import { digestOf, prepareJpeg } from './jpeg';
import { withoutMetadata } from './metadata';

export const RENDITIONS = ['file', 'thumbnail'] as const;
export type Rendition = (typeof RENDITIONS)[number];

/** Holds all of an organization's photos. */
export function photoFolder(dataDir: string, orgId: string): string {
  return join(dataDir, PHOTOS_FOLDER, orgId);
}

export function photoPath(folder: string, file: string, rendition: Rendition): string {
  return join(folder, rendition === 'file' ? `${file}.jpg` : `${file}.thumbnail.jpg`);
}

export function assertWithinLimit(bytes: number): void {
  if (bytes > LIMITS.photoBytes)
    throw errors.tooLarge(`A photo can be at most ${megabytes(LIMITS.photoBytes)}`);
}

export interface Stored {
  file: string;
  digest: string;
}

/**
 * Puts an upload and its thumbnail safely on disk under a name of their own, and gives that name. Nothing
 * is served until the database holds the name, so no one ever sees a half-written or overwritten photo.
 */
export async function storeUpload(folder: string, upload: Readable): Promise<Stored> {
  const file = randomUUID();
  const full = photoPath(folder, file, 'file');
  const small = photoPath(folder, file, 'thumbnail');
  if (await mkdir(folder, { recursive: true })) {
    await Promise.all([flush(dirname(folder), 'folder'), flush(dirname(dirname(folder)), 'folder')]);
  }
  try {
    const handle = await open(full, 'wx+');
    const { thumbnail, digest } = await receive(upload, handle)
      .then(() => prepareJpeg(handle))
      .finally(() => handle.close());
    await writeFile(small, thumbnail);
    await Promise.all([flush(full, 'file'), flush(small, 'file'), flush(folder, 'folder')]);
    return { file, digest };
  } catch (error) {
    // The unread rest would stall the connection's next request.
    upload.resume();
    await discardFiles(folder, file);
    throw upload.readableAborted ? errors.invalid('The upload was cut short') : error;
  }
}

/** Takes the metadata out of a photo that was stored with it, and gives its digest. */
export async function cleanStoredFile(folder: string, file: string): Promise<string> {
  const path = photoPath(folder, file, 'file');
  const stored = await readFile(path);
  const clean = withoutMetadata(stored, (await sharp(stored).metadata()).orientation);
  if (!clean.equals(stored)) {
    // A download, a backup or a crash meets one whole file or the other.
    const draft = photoPath(folder, randomUUID(), 'file');
    try {
      await writeFile(draft, clean, { flush: true });
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
    await flush(folder, 'folder');
  }
  return digestOf(stored);
}

async function receive(upload: Readable, { fd }: FileHandle): Promise<void> {
  let bytes = 0;
  // Destroying the request would close the connection before the refusal is sent.
  for await (const chunk of upload.iterator({ destroyOnReturn: false })) {
    bytes += chunk.length;
    assertWithinLimit(bytes);
    // Only into the system's cache. A buffer that waits for a thread grows old, and stays until a full collection.
    writeFileSync(fd, chunk);
  }
}

export async function discardFiles(folder: string, file: string): Promise<void> {
  await Promise.all(RENDITIONS.map((rendition) => rm(photoPath(folder, file, rendition), { force: true })));
}

// Stand-ins for the camera, the files, images and the keychain, enough to take a whole unit through the app.
import { createHash } from 'node:crypto';
import { useEffect, useEffectEvent } from 'react';

export const files = new Map<string, Buffer>();

/** What the camera gives next. */
export const camera = { jpeg: Buffer.alloc(0) };

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

class Directory extends Entry {
  exists = true;
  create() {}
  list = () => [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
}

class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  get md5() {
    return createHash('md5').update(files.get(this.uri)).digest('hex');
  }
  delete = () => void files.delete(this.uri);
  copy = async (to: File) => void files.set(to.uri, files.get(this.uri));
  move = (to: File) => this.copy(to).then(this.delete);
  async upload(url: string, { httpMethod, headers }) {
    const reply = await fetch(url, { method: httpMethod, headers, body: files.get(this.uri) });
    return { status: reply.status, body: await reply.text(), headers: Object.fromEntries(reply.headers) };
  }
  static async downloadFileAsync(url: string, to: File, { headers }) {
    files.set(to.uri, Buffer.from(await (await fetch(url, { headers })).arrayBuffer()));
    return to;
  }
}

export const fileSystem = { Paths: { document: 'documents', cache: 'cache' }, Directory, File };

const allowed = async () => ({ granted: true });

export const imagePicker = {
  requestCameraPermissionsAsync: allowed,
  getPendingResultAsync: async () => null,
  async launchCameraAsync() {
    files.set('cache/shot.jpg', camera.jpeg);
    return { canceled: false, assets: [{ uri: 'cache/shot.jpg', mimeType: 'image/jpeg' }] };
  },
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const saveAsync = async () => (
        files.set('cache/saved.jpg', files.get(uri)),
        { uri: 'cache/saved.jpg' }
      );
      return { release() {}, renderAsync: async () => ({ width: 64, height: 48, saveAsync, release() {} }) };
    },
  },
};

/** Loads its source as a phone would, from the files or the server. */
function Image({ source, onLoad, onError }) {
  const settle = useEffectEvent((loaded: boolean) => (loaded ? onLoad : onError)?.());
  useEffect(() => {
    if (!source?.uri) return;
    if (!source.uri.startsWith('http')) return settle(files.has(source.uri));
    fetch(source.uri, { headers: source.headers }).then(
      ({ ok }) => settle(ok),
      () => settle(false),
    );
  }, [source]);
  return null;
}

export const image = { Image };

export const scanner = {
  Camera: { requestCameraPermissionsAsync: allowed, getCameraPermissionsAsync: allowed },
  CameraView: () => null,
};

const secrets = new Map<string, string>();

export const secureStore = {
  getItemAsync: async (key: string) => secrets.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
  deleteItemAsync: async (key: string) => void secrets.delete(key),
};

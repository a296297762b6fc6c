/** What sync needs from the device. Nothing in this folder imports React Native, so it also runs in Node. */
export interface Ports {
  /** The server's origin; empty for the page's own. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  storage: Storage;
  tokenStore: TokenStore;
  photoFiles: PhotoFiles;
  now: () => number;
  /** Runs once after a delay, unless the returned function is called first. */
  later: (run: () => void, delayMs: number) => () => void;
  newId: () => string;
}

/** The part of AsyncStorage that is used. */
export interface Storage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** Keeps the refresh token. */
export interface TokenStore {
  /** Sent with every call, to tell the server where the token is kept. */
  headers: Record<string, string>;
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface RawReply {
  status: number;
  /** The X-Server-Time header. */
  serverTime?: string | null;
  body: string;
}

export interface UploadInit {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sent: number, total: number) => void;
}

/** The files of photos that the server does not have yet, by photo id. */
export interface PhotoFiles {
  keep: (photoId: string, sourceUri: string) => Promise<void>;
  has: (photoId: string) => Promise<boolean>;
  copy: (photoId: string, newPhotoId: string) => Promise<void>;
  /** The server has the photo, so its file may go whenever room is needed. */
  markUploaded: (photoId: string) => Promise<void>;
  remove: (photoId: string) => Promise<void>;
  upload: (photoId: string, url: string, init: UploadInit) => Promise<RawReply>;
}

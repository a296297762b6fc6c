import { io, type Socket } from 'socket.io-client';

export interface Listener {
  socket: Socket;
  events: { name: string; jobId: string }[];
  close(): void;
}

/** Connects a socket with an access token and records its events. Rejects when the server refuses it. */
export async function listen(url: string, token: string): Promise<Listener> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events: Listener['events'] = [];
  socket.onAny((name, event) => events.push({ name, ...event }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, events, close: () => void socket.close() };
}

import type { FastifyRequest } from 'fastify';
import type { PublicRequest } from '../../http/handler';

export function readCookie(request: FastifyRequest, name: string): string {
  return request.server.parseCookie(request.headers.cookie ?? '')[name] ?? '';
}

export function setCookie(
  { context, http }: PublicRequest,
  name: string,
  value: string,
  lifetimeMs: number,
): void {
  const cookie = http.server.serializeCookie(name, value, {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.publicUrl().startsWith('https:'),
    maxAge: lifetimeMs / 1000,
  });
  http.header('set-cookie', cookie);
}

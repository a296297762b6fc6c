import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { MemberClient } from '../../server/src/client/apiClient';
import type { Answer, Packet } from './phone';

/** Plain `node:http`, because `fetch` and gzip took a fifth of a run's time. */
export async function carry(url: string, packet: Omit<Packet, 'signal'>): Promise<Answer> {
  const { method, path, headers, body } = packet;
  const sent = request(`${url}/api${path}`, { method, headers }).end(body);
  const [reply] = (await once(sent, 'response')) as [IncomingMessage];
  return { status: reply.statusCode!, body: await text(reply), serverTime: reply.headers['x-server-time'] };
}

/** A member with a perfect signal, who signs in again when a restored server has forgotten the session. */
export class OnlineMember extends MemberClient {
  constructor({ url, session, password }: MemberClient) {
    super(url, session, password);
  }

  override async raw(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
    const reply = await this.attempt(method, path, body, headers);
    if (reply.status !== 401) return reply;
    const { email, password, session } = this;
    const renewal = await this.attempt('POST', '/auth/refresh', { refreshToken: session.refreshToken });
    const isRenewed = renewal.status === 200;
    this.session = (
      isRenewed ? renewal : await this.attempt('POST', '/auth/login', { email, password })
    ).body;
    return this.attempt(method, path, body, headers);
  }

  private async attempt(method: string, path: string, body?: unknown, extra?: Record<string, string>) {
    const isFile = body instanceof Uint8Array;
    const headers = {
      authorization: `Bearer ${this.session.accessToken}`,
      ...(body !== undefined && { 'content-type': isFile ? 'image/jpeg' : 'application/json' }),
      ...extra,
    };
    const answer = await carry(this.url, {
      method,
      path,
      headers,
      body: isFile ? body : JSON.stringify(body),
    });
    return { status: answer.status, headers: new Headers(), body: JSON.parse(answer.body) };
  }
}

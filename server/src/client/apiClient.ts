import {
  addressOf,
  type AnyInput,
  type Call,
  type InputArgs,
  type Reply,
  type RouteName,
} from '@smart-home/domain/api/call';
import type { ErrorBody } from '@smart-home/domain/api/errors';
import type { Session } from '@smart-home/domain/schemas/account';

export interface HttpReply<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of anything else. */
  body: Body;
}

interface Options {
  headers?: Record<string, string>;
}

/** Calls the API over HTTP, for the demo, the tests and the benchmarks. */
export class ApiClient {
  constructor(readonly url: string) {}

  /** Gives the reply's body, and throws on a refusal. */
  readonly call: Call<Options> = async (name, ...input) => {
    const { status, body } = await this.send(name, ...input);
    if (status === 200) return body as Reply<typeof name>;
    throw new Error(`${name} gave ${status} ${JSON.stringify(body)}`);
  };

  /** Gives the whole reply, a refusal included. */
  send<Name extends RouteName>(
    name: Name,
    ...args: InputArgs<Name, Options>
  ): Promise<HttpReply<Reply<Name> | ErrorBody>> {
    const input = (args[0] ?? {}) as AnyInput & Options;
    const { method, path } = addressOf(name, input);
    const key: Options['headers'] =
      input.idempotencyKey === undefined ? {} : { 'idempotency-key': input.idempotencyKey };
    const reply = this.raw(method, path, input.body, { ...key, ...input.headers });
    return reply as Promise<HttpReply<Reply<Name> | ErrorBody>>;
  }

  /** For requests that no route describes. The path leaves out `/api`, and bytes are sent as a JPEG. */
  async raw(method: string, path: string, body?: unknown, headers?: Options['headers']): Promise<HttpReply> {
    const isFile = body instanceof Uint8Array;
    const type: Options['headers'] =
      body === undefined ? {} : { 'content-type': isFile ? 'image/jpeg' : 'application/json' };
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: { ...type, ...headers },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
}

/** A signed-in member. Like the app, it renews its session once on a 401. */
export class MemberClient extends ApiClient {
  constructor(
    url: string,
    public session: Session,
    readonly password: string,
  ) {
    super(url);
  }

  get id(): string {
    return this.session.member.id;
  }

  get email(): string {
    return this.session.member.email;
  }

  override async raw(...[method, path, body, headers]: Parameters<ApiClient['raw']>): Promise<HttpReply> {
    const attempt = (): Promise<HttpReply> =>
      super.raw(method, path, body, { authorization: `Bearer ${this.session.accessToken}`, ...headers });
    const reply = await attempt();
    if (reply.status !== 401) return reply;
    const { refreshToken } = this.session;
    const renewal = await new ApiClient(this.url).send('POST /auth/refresh', { body: { refreshToken } });
    if ('code' in renewal.body) return reply;
    this.session = renewal.body;
    return attempt();
  }
}

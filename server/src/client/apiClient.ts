import type { Session } from '@smart-home/domain/schemas/account';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of anything else. */
  body: Body;
}

type HeaderList = Record<string, string>;

/** Calls the API over HTTP, for the demo, the tests and the benchmarks. Paths leave out `/api`. */
export class ApiClient {
  constructor(readonly url: string) {}

  /** Gives any reply, a refusal included. Bytes are sent as a JPEG, and anything else as JSON. */
  async send<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderList = {},
  ): Promise<Reply<Body>> {
    const isFile = body instanceof Uint8Array;
    const type: HeaderList =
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

  // These give the body, and throw on a refusal.
  readonly get = this.succeeding('GET');
  readonly post = this.succeeding('POST');
  readonly put = this.succeeding('PUT');
  readonly patch = this.succeeding('PATCH');
  readonly delete = this.succeeding('DELETE');

  private succeeding(method: string) {
    return async <Body = unknown>(path: string, body?: unknown, headers?: HeaderList): Promise<Body> => {
      const reply = await this.send<Body>(method, path, body, headers);
      if (reply.status === 200) return reply.body;
      throw new Error(`${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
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

  override async send<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderList = {},
  ): Promise<Reply<Body>> {
    const attempt = (): Promise<Reply<Body>> =>
      super.send(method, path, body, { authorization: `Bearer ${this.session.accessToken}`, ...headers });
    const reply = await attempt();
    if (reply.status !== 401) return reply;
    const renewal = await super.send<Session>('POST', '/auth/refresh', {
      refreshToken: this.session.refreshToken,
    });
    if (renewal.status !== 200) return reply;
    this.session = renewal.body;
    return attempt();
  }
}

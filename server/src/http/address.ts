import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Where a request comes from. One IPv6 subscriber holds a whole /64, so that counts as one address. */
export function clientAddress({ ip, socket }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return socket.remoteAddress ?? '';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function isLoopback(host: string): boolean {
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}

export function warnOfUnnamedProxy(api: FastifyInstance): void {
  let warned = false;
  api.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!warned && headers['x-forwarded-for']) {
      warned = true;
      api.log.warn(
        'Requests come through a proxy. Set TRUST_PROXY, or all its clients share one sign-in limit.',
      );
    }
    done();
  });
}

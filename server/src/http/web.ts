import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /^[^?]*[.-][0-9a-f]{32}[.@]/;
const SELF = "'self'";

/** Serves the web build on every path that the API does not have. */
export async function serveWeb(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(async (web) => {
    await web.register(helmet, {
      // The defaults upgrade every request to HTTPS, which a local network does not have.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: [SELF],
          scriptSrc: [SELF, "'wasm-unsafe-eval'"],
          styleSrc: [SELF, "'unsafe-inline'"],
          imgSrc: [SELF, 'blob:', 'data:'],
          fontSrc: [SELF, 'data:'],
          connectSrc: [SELF, 'blob:', 'data:'],
          workerSrc: [SELF, 'blob:'],
          objectSrc: ["'none'"],
          baseUri: [SELF],
          formAction: [SELF],
          frameAncestors: ["'none'"],
        },
      },
      // Browsers log an error for these two over plain HTTP.
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
      strictTransportSecurity: { includeSubDomains: false },
    });
    await web.register(serveStatic, {
      root: webDir,
      serve: false,
      preCompressed: true,
      cacheControl: false,
    });
    web.addHook('onSend', async (request, reply) => {
      const isForever = reply.statusCode < 400 && HASHED_NAME.test(request.url);
      reply.header('cache-control', isForever ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('vary', 'accept-encoding');
    });
    // A path with no extension is one of the app's screens.
    web.get<{ Params: { '*': string } }>('/*', ({ params: { '*': path } }, reply) =>
      reply.sendFile(extname(path) ? path : 'index.html'),
    );
  });
}

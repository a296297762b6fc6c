import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { warnOfUnnamedProxy } from './address';
import { replyWithError } from './errorHandler';
import { errors } from './errors';
import type { AllHandlers } from './handler';
import { readJsonBodies } from './jsonBody';
import { SERVER_LIMITS } from './limits';
import { describeRoutes } from './openApi';
import { registerRoutes } from './register';
import { holdFloodReplies } from './throttle';

// An error's other fields, such as PostgreSQL's `detail`, can quote personal data.
const loggedError = ({ name, message, stack = '', code }: FastifyError) => ({
  type: name,
  code,
  message,
  stack,
});

function refuseUnknownAddress(): never {
  throw errors.notFound('address');
}

// The console drops what it cannot write, as to a file on a full disk. The logger's own output would end the process.
const CONSOLE = { write: (line: string): void => console.log(line.trimEnd()) };

export function createApp(stream = CONSOLE, trustProxy?: string[]): FastifyInstance {
  const app = Fastify({
    logger: { level: 'warn', stream, serializers: { err: loggedError, req: ({ method }) => ({ method }) } },
    bodyLimit: SERVER_LIMITS.bodyBytes,
    // A photo over a weak signal may take very long, so a request ends sooner only when it goes quiet.
    requestTimeout: 3_600_000,
    connectionTimeout: 180_000,
    frameworkErrors: replyWithError,
    trustProxy,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(refuseUnknownAddress);
  return app;
}

export async function serveApi(app: FastifyInstance, context: Context, handlers: AllHandlers): Promise<void> {
  await app.register(
    async (api) => {
      api.setValidatorCompiler(validatorCompiler);
      api.setSerializerCompiler(serializerCompiler);
      readJsonBodies(api);
      holdFloodReplies(api);
      if (!context.settings.trustProxy) warnOfUnnamedProxy(api);
      api.addHook('onSend', (_request, reply, payload, done) => {
        reply.header('x-server-time', context.now()).header('x-content-type-options', 'nosniff');
        if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
        done(null, payload);
      });
      api.all('/*', { schema: { hide: true } }, refuseUnknownAddress);
      await api.register(compress, {
        encodings: ['gzip'],
        threshold: 256,
        globalDecompression: false,
        // Most replies shrink to under this, and each would otherwise take a buffer of 16 KB.
        zlibOptions: { chunkSize: 2048 },
      });
      await api.register(cookie, { hook: false });
      await describeRoutes(api);
      await registerRoutes(api, context, handlers);
    },
    { prefix: '/api' },
  );
}

import swagger from '@fastify/swagger';
import { errorSchema } from '@smart-home/domain/api/errors';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };

/** Serves the OpenAPI document that the routes' own schemas make. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Smart Home Installation', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(route) {
      const response = { ...(route.schema.response as object), default: errorSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}

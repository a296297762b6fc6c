import swagger from '@fastify/swagger';
import { errorSchema } from '@smart-home/domain/schemas/fields';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { Api } from './api';

/** Serves the OpenAPI document that the routes' own schemas make. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Smart Home Installation', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(route) {
      const { access, response, ...rest } = route.schema;
      const schema = {
        ...rest,
        'x-access': access,
        security: access === 'public' ? [] : [{ bearer: [] }],
        response: { ...(response as object), default: errorSchema },
      };
      return jsonSchemaTransform({ ...route, schema });
    },
  });
  api.get('/openapi.json', { schema: { access: 'public', hide: true } }, () => api.swagger());
}

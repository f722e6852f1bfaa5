import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

/** Adds `app.swagger()`, which builds the OpenAPI document from the schemas of the routes registered afterwards. */
export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Piaoji API',
        version: '1.0.0',
        description: 'Every error response has the body `{ code, message }`. `code` is stable; `message` is not.',
      },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}

import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const registerOpenApi = (app: FastifyInstance) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kindergarten Parent', version: '1' },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { form, ...schema } = (route.schema ?? {}) as { form?: z.ZodObject };
      const upload = form && { body: z.object({ ...form.shape, file: z.file() }) };
      return jsonSchemaTransform({ ...route, schema: { ...schema, ...upload } });
    },
  });

import { z } from 'zod';
import { defineRoutes } from './route';

export const systemRoutes = defineRoutes({
  'GET /health': {
    summary: 'Whether the server and its database answer',
    reply: z.object({
      status: z.literal('ok'),
      demo: z.boolean(),
      sentryDsn: z.string().optional(),
    }),
  },
  'GET /openapi.json': { summary: 'This description', reply: z.record(z.string(), z.unknown()) },
});

import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { CLOCK_HEADER } from '@kp/contract/api/headers';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { compile, prettifyError, type ZodType } from 'zod';
import { publicEndpoint } from '../features/endpoint';
import { ENDPOINTS, FRAME_ENDPOINTS } from '../features/index';
import type { Context } from '../live/context';
import { Problem } from '../platform/errors';
import { sendError } from './errors';
import { registerOpenApi } from './openApi';
import { registerEndpoints } from './routes';
import { FRAME_BYTES, registerSocket } from './socket';
import { registerWebApp } from './webApp';

const BODY_BYTES = 1024 * 1024;
const EXPO_DEV_SERVER = /^http:\/\/(localhost|127\.0\.0\.1):8081$/;

const systemEndpoints = (app: FastifyInstance) => [
  publicEndpoint('GET /health', async ({ db, settings }) => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const, demo: settings.kind === 'demo', sentryDsn: settings.sentryDsn };
  }),
  publicEndpoint('GET /openapi.json', async () => ({ ...app.swagger() })),
];

function applyContractSchemas(app: FastifyInstance) {
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Parsing drops whatever the reply's schema does not list, so a stray column cannot leak.
  app.setSerializerCompiler<ZodType>(({ schema }) => {
    let compiled: ZodType | undefined;
    return (reply) => {
      const { data, error } = (compiled ??= compile(schema)).safeParse(reply);
      if (error) throw new Error(`The reply breaks its schema: ${prettifyError(error)}`);
      return JSON.stringify(data);
    };
  });
}

function takeEmptyJsonBodies(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parse(request, text, done)),
  );
}

/** Without `webRoot` only the API is served. */
export async function buildApp(context: Context, webRoot?: string) {
  const { clock, settings } = context;
  const { trustProxy } = settings;
  const app = Fastify({
    bodyLimit: BODY_BYTES,
    requestTimeout: 15 * 60_000,
    forceCloseConnections: true,
    trustProxy: typeof trustProxy === 'number' ? (_, hop) => hop < trustProxy : trustProxy,
    frameworkErrors: sendError,
  });
  applyContractSchemas(app);
  takeEmptyJsonBodies(app);
  app.decorateRequest('actor');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Problem('not_found'), request, reply));
  app.addHook('onRequest', (request, reply, done) => {
    if (request.url.startsWith('/api/')) {
      const now = clock.ms();
      reply.header(CLOCK_HEADER, `${now} ${clock.offsetAt(now)} ${clock.zone}`);
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    }
    done();
  });

  if (process.env.NODE_ENV === 'development') {
    await app.register(cors, {
      origin: EXPO_DEV_SERVER,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [CLOCK_HEADER, 'etag'],
    });
  }
  await app.register(compress, {
    threshold: 4096,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(cookie, { hook: false });
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: FRAME_BYTES } });
  await registerOpenApi(app);

  await app.register(
    async (api) => {
      registerEndpoints(api, context, [...systemEndpoints(app), ...ENDPOINTS]);
      registerSocket(api, context, FRAME_ENDPOINTS);
    },
    { prefix: '/api' },
  );
  if (webRoot) await app.register((web) => registerWebApp(web, context, webRoot));
  return app;
}

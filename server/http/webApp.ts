import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { guestPage } from '../features/catalogue/guestPage';
import type { Context } from '../live/context';
import { Problem } from '../platform/errors';
import { languageOf } from './errors';

const OWN = ["'self'", 'blob:', 'data:'];

/** Serves the built web app: its files, and its page for every other address. */
export async function registerWebApp(web: FastifyInstance, context: Context, root: string) {
  const { settings } = context;
  const page = await readFile(join(root, 'index.html'), 'utf8');
  const sentry = settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [];

  await web.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: [...OWN, ...sentry],
        imgSrc: OWN,
        mediaSrc: OWN,
        frameSrc: OWN,
        fontSrc: OWN,
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A demo opened over the local network is plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
  });
  await web.register(staticFiles, { root, serve: false, preCompressed: true });

  web.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, async (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('assets/')) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (/^api(\/|$)/.test(path)) throw new Problem('not_found');
    if (/^[\w-]+\.\w+$/.test(path)) return reply.sendFile(path);
    const origin = settings.publicUrl ?? `${request.protocol}://${request.host}`;
    const guest = await guestPage(context, page, {
      path,
      origin,
      language: languageOf(request, 'az'),
    });
    return reply
      .code(guest?.withdrawn ? 404 : 200)
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
      .send(guest?.html ?? page);
  });
}

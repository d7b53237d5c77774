import { ROUTES } from '@kp/contract/api/index';
import type { RouteDeclaration } from '@kp/contract/api/route';
import { errorOut } from '@kp/contract/api/values';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../access/actor';
import { requireRecord, requireRole } from '../access/gate';
import { authenticate } from '../access/tokens';
import type { Commit, Endpoint } from '../features/endpoint';
import { commit } from '../live/commit';
import type { Context } from '../live/context';
import { createLimit } from '../platform/limits';
import { languageOf } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor;
  }
}

const WRITES_PER_MINUTE = 6000;

function schemaOf({ summary, params, query, body, form, reply }: RouteDeclaration, open: boolean) {
  return {
    summary,
    security: open ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(form && { consumes: ['multipart/form-data'], form }),
    response: { ...(reply !== 'bytes' && { 200: reply }), default: errorOut },
  };
}

/** Serves every route of the contract, and refuses to start when one has no access rule. */
export function registerEndpoints(api: FastifyInstance, context: Context, endpoints: Endpoint[]) {
  const unserved = Object.keys(ROUTES).filter((key) => !endpoints.some((one) => one.key === key));
  if (unserved.length > 0) throw new Error(`No endpoint or access rule for ${unserved.join(', ')}`);
  const writes = createLimit(WRITES_PER_MINUTE, 1);
  const { db, clock, settings, sockets, bus } = context;

  for (const { key, access, handle, secretBody, tokenWithoutHeader } of endpoints) {
    const [method = '', url = ''] = key.split(' ');

    async function admit(request: FastifyRequest) {
      if (access !== 'public') {
        const { authorization } = request.headers;
        const token = authorization
          ? /^Bearer (\S+)$/i.exec(authorization)?.[1]
          : tokenWithoutHeader?.(request);
        request.actor = await authenticate(db, clock, token);
        requireRole(access, request.actor);
      }
      if (method !== 'GET') await writes.use(request.actor?.id ?? request.ip);
    }

    async function handler(request: FastifyRequest, reply: FastifyReply) {
      const { params, query, body, actor } = request;
      const commitAsActor: Commit = (work) => {
        // An upload's form is known only once its handler has read it.
        const sent = request.body;
        const { clientId } = Object(sent);
        const detail = { params: { ...Object(params) }, body: secretBody ? undefined : sent };
        const command = { actor, action: key, clientId, targetId: detail.params.id, detail };
        return commit(context, command, work);
      };
      const language = languageOf(request);
      const call = {
        db,
        clock,
        settings,
        sockets,
        bus,
        request,
        reply,
        language,
        params,
        query,
        body,
        actor,
        commit: commitAsActor,
      } as never;
      if (access !== 'public') await requireRecord(access, db, actor, call);
      return handle(call);
    }

    const isOpenRead = access === 'public' && method === 'GET';
    api.route({
      method,
      url,
      schema: schemaOf(ROUTES[key], access === 'public'),
      onRequest: isOpenRead ? [] : [admit],
      handler,
    });
  }
}

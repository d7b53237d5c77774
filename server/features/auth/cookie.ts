import type { FastifyReply, FastifyRequest } from 'fastify';
import { LIFETIME_MS } from '../../access/tokens';

// One cookie per user, so that a tab never becomes the person who signed in beside it.
const nameOf = (userId: string) => `refresh_${userId}`;
const PATH = '/api/auth';

export const readRefreshCookie = (request: FastifyRequest, userId?: string) =>
  userId && request.server.parseCookie(request.headers.cookie ?? '')[nameOf(userId)];

export const setRefreshCookie = (
  reply: FastifyReply,
  userId: string,
  token: string,
  secure: boolean,
) =>
  reply.setCookie(nameOf(userId), token, {
    path: PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure,
    maxAge: LIFETIME_MS.refresh / 1000,
  });

export const clearRefreshCookie = (reply: FastifyReply, userId: string) =>
  reply.clearCookie(nameOf(userId), { path: PATH });

import type { FastifyReply, FastifyRequest } from 'fastify';
import { LIFETIME_MS } from '../../access/tokens';

const NAME = 'file_pass';

/** The access token, sent back for this one address only. It ends with the sign-in, as ever. */
export function setFilePass(reply: FastifyReply, publicId: string) {
  const { headers, protocol } = reply.request;
  reply.setCookie(NAME, `${headers.authorization?.split(' ')[1]}`, {
    path: `/api/files/${publicId}`,
    httpOnly: true,
    sameSite: 'strict',
    secure: protocol === 'https',
    maxAge: LIFETIME_MS.access / 1000,
  });
}

export const readFilePass = (request: FastifyRequest) =>
  request.server.parseCookie(request.headers.cookie ?? '')[NAME];

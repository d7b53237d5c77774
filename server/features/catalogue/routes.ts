import { publicEndpoint, type Endpoint } from '../endpoint';
import { branchEndpoints } from './branches';
import { currentEdition } from './edition';
import { offerEndpoints } from './offers';
import { photoEndpoints } from './photos';

export const catalogueEndpoints: Endpoint[] = [
  publicEndpoint('GET /catalogue', async (call) => {
    const { request, reply } = call;
    const { json, gzipped, etag } = await currentEdition(call);
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (request.headers['if-none-match']?.includes(etag.slice('W/'.length)))
      return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    const takesGzip = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(
      request.headers['accept-encoding'] ?? '',
    );
    return takesGzip ? reply.header('content-encoding', 'gzip').send(gzipped) : reply.send(json);
  }),
  ...branchEndpoints,
  ...offerEndpoints,
  ...photoEndpoints,
];

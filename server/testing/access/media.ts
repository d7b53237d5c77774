import { AROUND_CHILD, STAFF_OF_CHILD } from '../accessTable';
import { multipart, photo, upload } from '../files';

const newAlbum = async ({ as, ids }) =>
  (await as.teacher.post('/albums', { title: 'Novruz', groupId: ids.group })).body;

async function newItem(server) {
  const fields = { albumId: (await newAlbum(server)).id, childIds: [server.ids.child] };
  return (await upload(server.as.teacher, '/media', fields, await photo())).body;
}

const items = new WeakMap();

/** One upload serves every call of a row that changes nothing. */
const withItem = (request) => async (server) => {
  if (!items.has(server)) items.set(server, await newItem(server));
  return request(items.get(server), server.ids);
};

export default {
  'GET /files/:publicId': {
    allowed: AROUND_CHILD,
    request: withItem(({ publicId }) => ({ path: `/files/${publicId}` })),
  },
  'POST /files/:publicId/pass': {
    allowed: AROUND_CHILD,
    request: withItem(({ publicId }) => ({ path: `/files/${publicId}/pass` })),
  },
  'GET /children/:id/albums': {
    allowed: AROUND_CHILD,
    request: withItem((_, ids) => ({ path: `/children/${ids.child}/albums` })),
  },
  'GET /groups/:id/albums': {
    allowed: STAFF_OF_CHILD,
    request: withItem((_, ids) => ({ path: `/groups/${ids.group}/albums` })),
  },
  'POST /albums': {
    allowed: STAFF_OF_CHILD,
    request: ({ ids }) => ({ body: { title: 'Aylin', childId: ids.child } }),
  },
  'GET /albums/:id': {
    allowed: AROUND_CHILD,
    request: withItem(({ albumId }) => ({ path: `/albums/${albumId}` })),
  },
  'PATCH /albums/:id': {
    allowed: STAFF_OF_CHILD,
    request: withItem(({ albumId }) => ({ path: `/albums/${albumId}`, body: { title: 'Bahar' } })),
  },
  'DELETE /albums/:id': {
    allowed: STAFF_OF_CHILD,
    request: async (server) => ({ path: `/albums/${(await newAlbum(server)).id}` }),
  },
  'GET /albums/:id/items': {
    allowed: AROUND_CHILD,
    request: withItem(({ albumId }) => ({ path: `/albums/${albumId}/items` })),
  },
  'POST /media': {
    allowed: STAFF_OF_CHILD,
    request: withItem(async ({ albumId }) => multipart({ albumId }, await photo())),
  },
  'PATCH /media/:id': {
    allowed: STAFF_OF_CHILD,
    request: withItem(({ id }, ids) => ({ path: `/media/${id}`, body: { childIds: [ids.child] } })),
  },
  'DELETE /media/:id': {
    allowed: STAFF_OF_CHILD,
    request: async (server) => ({ path: `/media/${(await newItem(server)).id}` }),
  },
};

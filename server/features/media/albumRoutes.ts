import { EVERYONE, STAFF } from '../../access/actor';
import { onRunAlbum, onSeenAlbum } from '../../access/media';
import { allOf, onChild, onGroup } from '../../access/rules';
import { Problem } from '../../platform/errors';
import { endpoint } from '../endpoint';
import { albumRow, albumsOfChild, albumsOfGroup, readAlbum } from './albums';
import { itemsOfAlbum } from './items';

const byId = ({ params }: { params: { id: string } }) => params.id;

export const albumEndpoints = [
  endpoint('GET /children/:id/albums', onChild(EVERYONE, byId), ({ db, actor, params, query }) =>
    albumsOfChild(db, actor, params.id, query.cursor),
  ),

  endpoint('GET /groups/:id/albums', onGroup(STAFF, byId), ({ db, actor, params, query }) =>
    albumsOfGroup(db, actor, params.id, query.cursor),
  ),

  endpoint(
    'POST /albums',
    allOf(
      onGroup(STAFF, ({ body }) => body.groupId ?? []),
      onChild(STAFF, ({ body }) => body.childId ?? []),
    ),
    ({ body, commit }) =>
      commit(async ({ db, clock }) => {
        const album = albumRow(clock.now(), body);
        await db.insertInto('albums').values(album).execute();
        return album;
      }),
  ),

  endpoint('GET /albums/:id', onSeenAlbum(EVERYONE, byId), ({ db, params }) =>
    readAlbum(db, params.id),
  ),

  endpoint('PATCH /albums/:id', onRunAlbum(STAFF, byId), ({ params, body, commit }) =>
    commit(async ({ db }) => {
      await db.updateTable('albums').set(body).where('id', '=', params.id).execute();
      return readAlbum(db, params.id);
    }),
  ),

  endpoint('DELETE /albums/:id', onRunAlbum(STAFF, byId), ({ params, commit }) =>
    commit(async ({ db }) => {
      const items = db.selectFrom('mediaItems').select('id').where('albumId', '=', params.id);
      if (await items.limit(1).executeTakeFirst()) throw new Problem('album_not_empty');
      await db.deleteFrom('albums').where('id', '=', params.id).execute();
      return {};
    }),
  ),

  endpoint(
    'GET /albums/:id/items',
    allOf(
      onSeenAlbum(EVERYONE, ({ params }) => params.id),
      onChild(EVERYONE, ({ query }) => query.childId ?? []),
    ),
    ({ db, actor, params, query }) => itemsOfAlbum(db, actor, params.id, query),
  ),
];

import type { Album, AlbumCard } from '@kp/contract/api/media';
import { sql } from 'kysely';
import type { Viewer } from '../../access/actor';
import { seesItem } from '../../access/media';
import { enrolledOn, seesChild } from '../../access/visibility';
import { readPage } from '../../db/helpers';
import type { Db, Tables } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { found } from '../../platform/errors';
import { taggedWith } from './items';

const ALBUMS_PER_PAGE = 24;
const LATEST_FIRST = { by: ['updatedAt', 'id'], direction: 'desc' as const, size: ALBUMS_PER_PAGE };
const ALBUM_COLUMNS = ['id', 'groupId', 'childId', 'title', 'date', 'createdAt'] as const;

export const readAlbum = async (db: Db, id: string) =>
  found(await db.selectFrom('albums').selectAll().where('id', '=', id).executeTakeFirst());

export const albumRow = (now: string, album: Partial<Album>): Tables['albums'] => ({
  id: newId(),
  title: album.title ?? '',
  groupId: album.groupId ?? null,
  childId: album.childId ?? null,
  date: album.date ?? null,
  createdAt: now,
  updatedAt: now,
});

/** Two teachers who upload at once get the same album. */
export const albumOfToday = ({ db, clock }: Change, groupId: string) =>
  db
    .insertInto('albums')
    .values(albumRow(clock.now(), { groupId, date: clock.today() }))
    .onConflict((conflict) => conflict.columns(['groupId', 'date']).doUpdateSet({ groupId }))
    .returningAll()
    .executeTakeFirstOrThrow();

type Listed = Album & { updatedAt: string };

/** Counts and covers come only from the items that the viewer sees. */
async function asCards(db: Db, viewer: Viewer, albums: Listed[], childId?: string) {
  if (albums.length === 0) return [];
  const items = db
    .selectFrom('mediaItems')
    .where('mediaItems.albumId', '=', sql.ref<string>('listed.id'))
    .where(childId ? taggedWith(childId) : seesItem(viewer));
  const cover = items
    .innerJoin('files as candidate', 'candidate.publicId', 'mediaItems.publicId')
    .select('mediaItems.publicId')
    .where('candidate.type', '=', 'photo')
    .orderBy('mediaItems.createdAt', 'desc')
    .orderBy('mediaItems.id', 'desc')
    .limit(1);
  const rows = await db
    .selectFrom('albums as listed')
    .leftJoin('files', (join) => join.on('files.publicId', '=', cover))
    .select(['listed.id', 'files.publicId', 'files.thumbhash'])
    .select(items.select(({ fn }) => fn.countAll<number>().as('count')).as('itemCount'))
    .where(
      'listed.id',
      'in',
      albums.map(({ id }) => id),
    )
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return albums.map((album): AlbumCard => {
    const { publicId, thumbhash = null, itemCount } = byId.get(album.id) ?? {};
    return {
      ...album,
      itemCount: itemCount ?? 0,
      cover: publicId ? { publicId, thumbhash } : null,
    };
  });
}

export async function albumsOfChild(db: Db, viewer: Viewer, childId: string, cursor?: string) {
  const tagged = db
    .selectFrom('mediaTags')
    .select(({ fn }) => ['albumId', fn.max('createdAt').as('updatedAt')])
    .where('childId', '=', childId)
    .groupBy('albumId');
  const albums = db
    .selectFrom(tagged.as('tagged'))
    .innerJoin('albums', 'albums.id', 'tagged.albumId')
    .select([...ALBUM_COLUMNS, 'tagged.updatedAt']);
  const page = await readPage(albums, { ...LATEST_FIRST, by: ['tagged.updatedAt', 'id'], cursor });
  return { ...page, items: await asCards(db, viewer, page.items, childId) };
}

export async function albumsOfGroup(db: Db, viewer: Viewer, groupId: string, cursor?: string) {
  const children = db
    .selectFrom('enrolments')
    .select('enrolments.childId')
    .where('enrolments.groupId', '=', groupId)
    .where(enrolledOn(viewer.today))
    .where(seesChild(viewer, 'enrolments.childId'));
  const albums = db
    .selectFrom('albums')
    .selectAll()
    .where((row) => row('groupId', '=', groupId).or('childId', 'in', children));
  const page = await readPage(albums, { ...LATEST_FIRST, cursor });
  return { ...page, items: await asCards(db, viewer, page.items) };
}

import type { Album } from '@kp/contract/api/media';
import { fillTemplate, inEveryLanguage } from '@kp/contract/rules/language';
import { insertMany } from '../../db/helpers';
import type { Tables } from '../../db/tables/index';
import type { Change } from '../../live/change';

type Item = Pick<Tables['mediaItems'], 'id' | 'albumId' | 'createdAt'>;

const TITLES = {
  photo: { az: '{name}: yeni şəkillər', en: '{name}: new photos', ru: '{name}: новые фото' },
  video: { az: '{name}: yeni video', en: '{name}: a new video', ru: '{name}: новое видео' },
};

/** A child's own album always tags that child. */
export const tagsFor = (album: Album, childIds: readonly string[] = []) => [
  ...new Set(album.childId ? [album.childId, ...childIds] : childIds),
];

function announce(change: Change, item: Item, childIds: readonly string[]) {
  const { date } = change.clock.local(item.createdAt);
  return change.emitToWatchers(childIds.map((childId) => ({ type: 'day.changed', childId, date })));
}

export async function addTags(
  change: Change,
  album: Album,
  item: Item & Pick<Tables['files'], 'type'>,
  childIds: readonly string[],
) {
  if (childIds.length === 0) return;
  const { db, clock } = change;
  const { id: itemId, albumId, createdAt } = item;
  await insertMany(
    db,
    'mediaTags',
    childIds.map((childId) => ({ itemId, childId, albumId, createdAt })),
  );
  const children = await db
    .selectFrom('children')
    .select(['id', 'firstName'])
    .where('id', 'in', childIds)
    .execute();
  const titles = TITLES[item.type === 'video' ? 'video' : 'photo'];
  // Thirty photos are thirty requests, but one piece of news: at most one alert an hour.
  const hour = clock.now().slice(0, 13);
  const alerts = children.map(({ id, firstName }) => ({
    kind: 'media' as const,
    childId: id,
    targetRef: `album:${albumId}` as const,
    title: inEveryLanguage((language) => fillTemplate(titles[language], { name: firstName })),
    body: album.title ? { az: album.title } : {},
    key: `media ${id} ${albumId} ${hour}`,
  }));
  await change.notifyAll('parent', alerts, 'ignore');
  await announce(change, item, childIds);
}

/** An Inbox item goes too when it would lead to an album with nothing of that child left. */
export async function removeTags(change: Change, item: Item, childIds: readonly string[]) {
  if (childIds.length === 0) return;
  const { db } = change;
  await db
    .deleteFrom('mediaTags')
    .where('itemId', '=', item.id)
    .where('childId', 'in', childIds)
    .execute();
  const parents = db.selectFrom('parentLinks').select('parentId').where('childId', 'in', childIds);
  const stillTagged = db
    .selectFrom('mediaTags')
    .select('childId')
    .where('childId', 'in', childIds)
    .where('albumId', '=', item.albumId);
  await db
    .deleteFrom('notifications')
    .where('userId', 'in', parents)
    .where('targetRef', '=', `album:${item.albumId}`)
    .where('childId', 'in', childIds)
    .where('childId', 'not in', stillTagged)
    .execute();
  await announce(change, item, childIds);
}

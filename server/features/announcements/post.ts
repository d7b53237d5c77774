import type { AnnouncementScope } from '@kp/contract/api/announcements';
import { excerptOf } from '@kp/contract/rules/alerts';
import { inEveryLanguage, pickText, type Translated } from '@kp/contract/rules/language';
import { fullName } from '@kp/contract/rules/names';
import type { Db } from '../../db/tables/index';
import { newId } from '../../db/values';
import type { Change } from '../../live/change';
import { recipientsOf } from './audience';

type Draft = {
  scope: AnnouncementScope;
  targetId?: string | null;
  title: Translated;
  body: Translated;
};

async function describeTarget(db: Db, scope: AnnouncementScope, targetId: string) {
  if (scope === 'institution') return { targetId: null, branchId: null, targetName: {} };
  if (scope === 'branch') {
    const { name } = await db
      .selectFrom('branches')
      .select('name')
      .where('id', '=', targetId)
      .executeTakeFirstOrThrow();
    return { targetId, branchId: targetId, targetName: name };
  }
  if (scope === 'group') {
    const group = await db
      .selectFrom('groups')
      .selectAll()
      .where('id', '=', targetId)
      .executeTakeFirstOrThrow();
    return { targetId, branchId: group.branchId, targetName: { az: group.name } };
  }
  const child = await db
    .selectFrom('children')
    .selectAll()
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow();
  return { targetId, branchId: child.branchId, targetName: { az: fullName(child) } };
}

/** Saves an announcement and leaves it in the Inbox of those in its audience now. */
export async function postAnnouncement(change: Change, createdBy: string, draft: Draft) {
  const { db, clock } = change;
  const { scope, title, body } = draft;
  const id = newId();
  const targetId = draft.targetId ?? '';
  const target = await describeTarget(db, scope, targetId);
  await db
    .insertInto('announcements')
    .values({ id, scope, ...target, title, body, createdBy, createdAt: clock.now() })
    .execute();

  const targetRef = `announcement:${id}` as const;
  const excerpt = inEveryLanguage((language) => excerptOf(pickText(body, language)));
  const alert = { kind: 'announcement', targetRef, key: targetRef, title, body: excerpt } as const;
  const recipients = await recipientsOf(db, { scope, targetIds: [targetId] }, clock.today());
  await change.notify(
    recipients.filter(({ userId }) => userId !== createdBy).map((one) => ({ ...alert, ...one })),
  );
  return id;
}

import type { CalendarEvent } from '@kp/contract/api/events';
import { readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { found } from '../../platform/errors';

export const selectEvents = (db: Db) =>
  db
    .selectFrom('events')
    .innerJoin('branches', 'branches.id', 'events.branchId')
    .selectAll('events')
    .select('branches.name as branchName');

type EventQuery = ReturnType<typeof selectEvents>;

async function withGroups(
  db: Db,
  events: Omit<CalendarEvent, 'groupIds' | 'groupNames'>[],
): Promise<CalendarEvent[]> {
  if (events.length === 0) return [];
  const groups = await db
    .selectFrom('eventGroups')
    .innerJoin('groups', 'groups.id', 'eventGroups.groupId')
    .select(['eventId', 'groupId', 'name'])
    .where(
      'eventId',
      'in',
      events.map(({ id }) => id),
    )
    .orderBy('sortKey')
    .execute();
  return events.map((event) => {
    const own = groups.filter(({ eventId }) => eventId === event.id);
    return {
      ...event,
      groupIds: own.map(({ groupId }) => groupId),
      groupNames: own.map(({ name }) => name),
    };
  });
}

export async function readEvent(db: Db, id: string) {
  const rows = await selectEvents(db).where('events.id', '=', id).execute();
  return found((await withGroups(db, rows))[0]);
}

/** An event is upcoming until it ends. */
export async function readEvents(
  db: Db,
  query: EventQuery,
  now: string,
  { when, cursor }: { when?: 'upcoming' | 'past'; cursor?: string },
) {
  const isPast = when === 'past';
  const { items, nextCursor } = await readPage(query.where('endsAt', isPast ? '<=' : '>', now), {
    by: ['events.startsAt', 'events.id'],
    direction: isPast ? 'desc' : 'asc',
    cursor,
  });
  return { items: await withGroups(db, items), nextCursor };
}

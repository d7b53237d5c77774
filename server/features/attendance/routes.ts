import type { CalendarDate } from '@kp/contract/rules/time';
import { STAFF, type Actor } from '../../access/actor';
import { onChild, onGroup } from '../../access/rules';
import { found, Problem } from '../../platform/errors';
import { childIdsOf, requireCorrectable } from '../care/dayWrites';
import { endpoint, type Endpoint } from '../endpoint';
import type { StoredDay } from './reads';
import { readRoster, readRosterLine } from './roster';
import { reviseAttendance } from './save';
import { afterTap } from './taps';
import { correctedVisits } from './visits';

type DayParams = { id: string; date: CalendarDate | 'today' };
type Seen = { childId: string; seen: string | null };

const dateOf = ({ date }: DayParams, actor: Actor) => (date === 'today' ? actor.today : date);
const oneDay = (params: DayParams, actor: Actor) => ({
  childIds: [params.id],
  date: dateOf(params, actor),
});
const tappedDay = ({ children, date }: { children: Seen[]; date: CalendarDate }) => ({
  childIds: childIdsOf(children),
  date,
});

const wasSeen = (children: Seen[], childId: string, day: StoredDay | null) =>
  children.some((child) => child.childId === childId && child.seen === (day?.revision ?? null));

function requireRevisable(actor: Actor, day: StoredDay | null, seen?: string | null) {
  if (seen !== undefined && seen !== (day?.revision ?? null)) throw new Problem('record_changed');
  if (day) requireCorrectable(actor, day.date);
}

const ofChild = onChild<{ params: DayParams }>(STAFF, ({ params }) => params.id);
const ofTapped = onChild<{ body: { children: Seen[] } }>(STAFF, ({ body }) =>
  childIdsOf(body.children),
);

export const attendanceEndpoints: Endpoint[] = [
  endpoint(
    'GET /groups/:id/roster/:date',
    onGroup(STAFF, ({ params }) => params.id),
    ({ db, actor, params }) => readRoster(db, actor, params.id, dateOf(params, actor)),
  ),

  endpoint('GET /children/:id/records/:date', ofChild, ({ db, actor, params }) =>
    readRosterLine(db, params.id, dateOf(params, actor)),
  ),

  endpoint('PUT /children/:id/attendance/:date', ofChild, ({ params, body, actor, commit }) =>
    commit(async (change) => {
      const day = oneDay(params, actor);
      if (day.date > actor.today && body.status !== 'excused') {
        throw new Problem('day_in_future', { field: 'status' });
      }
      const { changed } = await reviseAttendance(change, actor, day, (before, stamp) => {
        requireRevisable(actor, before, body.seen);
        return { status: body.status, visits: correctedVisits(before?.visits ?? [], stamp, body) };
      });
      return found(changed[0]?.attendance);
    }),
  ),

  endpoint('DELETE /children/:id/attendance/:date', ofChild, ({ params, query, actor, commit }) =>
    commit(async (change) => {
      await reviseAttendance(change, actor, oneDay(params, actor), (before) => {
        requireRevisable(actor, before, query.seen);
        if (!query.visitId) return before ? { status: null, visits: [] } : undefined;
        const removed = found(before?.visits.find(({ id }) => id === query.visitId));
        const visits = found(before).visits.filter((visit) => visit !== removed);
        return { status: visits.length > 0 ? 'present' : null, visits };
      });
      return {};
    }),
  ),

  endpoint('POST /attendance-taps', ofTapped, ({ body, actor, commit }) =>
    commit((change) => {
      const { date, time } = change.clock.local();
      if (body.date !== date) throw new Problem('day_has_ended');
      return reviseAttendance(change, actor, tappedDay(body), (before, stamp) =>
        wasSeen(body.children, stamp.childId, before)
          ? afterTap(before, stamp, { ...body, time })
          : undefined,
      );
    }),
  ),

  endpoint('POST /attendance-taps/undo', ofTapped, ({ body, actor, commit }) =>
    commit((change) => {
      requireCorrectable(actor, body.date);
      return reviseAttendance(change, actor, tappedDay(body), (day, { childId }) =>
        wasSeen(body.children, childId, day) ? (day?.beforeTap ?? undefined) : undefined,
      );
    }),
  ),
];

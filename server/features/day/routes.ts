import {
  dayOfMonth,
  lastDayOf,
  mondayOf,
  shiftDate,
  type CalendarDate,
} from '@kp/contract/rules/time';
import { EVERYONE, type Actor } from '../../access/actor';
import { onChild } from '../../access/rules';
import { endpoint, type Endpoint } from '../endpoint';
import { readDaysInBrief } from './calendar';
import { readDay } from './read';

const aroundChild = onChild(EVERYONE, ({ params }: { params: { id: string } }) => params.id);

const dateFor = (actor: Actor, date: CalendarDate | 'today') =>
  date === 'today' ? actor.today : date;

export const dayEndpoints: Endpoint[] = [
  endpoint('GET /children/:id/days/:date', aroundChild, ({ db, clock, actor, params }) =>
    readDay({ db, clock }, actor, params.id, dateFor(actor, params.date)),
  ),

  endpoint('GET /children/:id/weeks/:date', aroundChild, async ({ db, actor, params }) => {
    const first = mondayOf(dateFor(actor, params.date));
    const week = { childId: params.id, first, last: shiftDate(first, 6) };
    return { days: await readDaysInBrief(db, week) };
  }),

  endpoint('GET /children/:id/months/:month', aroundChild, async ({ db, params }) => {
    const { id: childId, month } = params;
    const stretch = { childId, first: dayOfMonth(month, 1), last: lastDayOf(month) };
    return { days: await readDaysInBrief(db, stretch) };
  }),
];

import { datesFrom, mondayOf } from '@kp/contract/rules/time';
import { NOW } from './stubApi';
import { USERS } from './users';

/** A timeline item at a time of 12 March in Baku. */
export function itemAt(time, kind, more = {}) {
  const at = new Date(`2025-03-12T${time}:00+04:00`).toISOString();
  const written = { author: 'Sevda Həsənova', comment: null, edited: false, recordedAt: at };
  return { id: `${kind} ${time}`, kind, at, time, ...written, ...more };
}

/** The reply for a day on which nothing was recorded. */
export const dayOf = ({ id, date }, more = {}) => ({
  child: USERS.parent.children.find((child) => child.id === id),
  date,
  asOf: new Date(NOW).toISOString(),
  attendance: null,
  closed: null,
  timeline: [],
  menu: null,
  week: datesFrom(mondayOf(date), 7).map((day, index) => ({
    date: day,
    open: index < 5,
    status: null,
  })),
  lastRecordedDate: null,
  notices: [],
  branchPhone: '+994 12 555 01 00',
  nextEvent: null,
  nextClosedDay: null,
  homeworkDue: [],
  unreadCount: 0,
  unreadNote: null,
  unreadAnnouncement: null,
  overdue: null,
  ...more,
});

export const presentSince = (arrivedAt, ...later) => ({
  attendance: { status: 'present', arrivedAt, leftAt: null, pickedUpBy: null },
  timeline: [...later, itemAt(arrivedAt, 'arrival')],
});

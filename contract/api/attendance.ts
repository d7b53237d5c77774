import { z } from 'zod';
import { ATTENDANCE_STATUSES, BATCH_LIMIT, TAPS, visitsProblem } from '../rules/attendance';
import { careEntryOut, napOut } from './care';
import { menuDayOut } from './menus';
import { note } from './notes';
import { defineRoutes } from './route';
import { calendarDate, clockTime, dateOrToday, dateOut, doneOut, id, optionalText } from './values';

const status = z.enum(ATTENDANCE_STATUSES);
export const pickedUpBy = optionalText(100).nullish();

/** A time left out stays as it is; null clears it. */
export const attendanceBody = z
  .object({
    status,
    arrivedAt: clockTime.nullish(),
    leftAt: clockTime.nullish(),
    pickedUpBy,
    /** Corrects this visit instead of the day's first arrival and last departure. */
    visitId: id.optional(),
    /** The revision that the caller saw, null for none. If it has moved on, the reply is 409. */
    seen: id.nullish(),
  })
  .superRefine(({ status, arrivedAt, leftAt = null }, context) => {
    const problem = status === 'present' && arrivedAt && visitsProblem([{ arrivedAt, leftAt }]);
    if (problem) context.addIssue({ code: 'custom', message: problem.code, path: ['leftAt'] });
  });
export type AttendanceChange = z.output<typeof attendanceBody>;

const departure = { leftAt: z.string().nullable(), pickedUpBy: z.string().nullable() };

const attendanceOut = z.object({
  id: z.string(),
  childId: z.string(),
  date: dateOut,
  status,
  arrivedAt: z.string().nullable(),
  ...departure,
  recordedBy: z.string(),
  revision: z.string(),
  visits: z.array(z.object({ id: z.string(), arrivedAt: z.string(), ...departure })),
});
export type AttendanceRecord = z.infer<typeof attendanceOut>;

const rosterChildOut = z.object({
  id: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  /** Only beside a namesake. */
  namesakeBirthDate: dateOut.optional(),
  photoId: z.string().nullable(),
  allergies: z.string(),
  parents: z.array(z.object({ name: z.string(), relation: z.string() })),
  attendance: attendanceOut.nullable(),
  /** Whatever its date, so that a forgotten timer is noticed. */
  nap: napOut.nullable(),
  /** Oldest first. */
  entries: z.array(careEntryOut),
  /** The family's latest notice of each kind for this date. */
  away: note.nullable(),
  pickup: note.nullable(),
  unreadNotes: z.number(),
});
export type RosterChild = z.infer<typeof rosterChildOut>;

const rosterOut = z.object({
  id: z.string(),
  name: z.string(),
  date: dateOut,
  closed: z.boolean(),
  meals: menuDayOut.shape.meals,
  children: z.array(rosterChildOut),
});
export type Roster = z.infer<typeof rosterOut>;

const params = z.object({ id, date: dateOrToday });

const tapped = z.object({
  date: calendarDate,
  children: z
    .array(z.object({ childId: id, seen: id.nullable() }))
    .min(1)
    .max(BATCH_LIMIT),
});

/** `stale` lists the children whose record had changed since it was seen, and was left alone. */
const tapOut = z.object({
  changed: z.array(z.object({ childId: z.string(), attendance: attendanceOut.nullable() })),
  stale: z.array(z.string()),
});
export type TapResult = z.infer<typeof tapOut>;

export const attendanceRoutes = defineRoutes({
  'GET /groups/:id/roster/:date': {
    summary: 'A group’s children with a day’s attendance, care and notices',
    params,
    reply: rosterOut,
  },
  'GET /children/:id/records/:date': {
    summary: 'One child’s line of the roster, for staff',
    params,
    reply: rosterChildOut,
  },
  'PUT /children/:id/attendance/:date': {
    summary: 'Set or correct a day’s status, first arrival and last departure',
    params,
    body: attendanceBody,
    reply: attendanceOut,
  },
  'DELETE /children/:id/attendance/:date': {
    summary: 'Remove one visit, or make the whole day “not recorded” again',
    params,
    query: z.object({ visitId: id.optional(), seen: id.optional() }),
    reply: doneOut,
  },
  'POST /attendance-taps': {
    summary: 'Check children in or out now, or mark them absent or excused',
    body: tapped.extend({ tap: z.enum(TAPS), pickedUpBy }),
    reply: tapOut,
  },
  'POST /attendance-taps/undo': {
    summary: 'Take back a tap that nothing has followed',
    body: tapped,
    reply: tapOut,
  },
});

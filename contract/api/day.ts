import { z } from 'zod';
import { ATTENDANCE_STATUSES } from '../rules/attendance';
import { mealDetail, moodDetail, toiletDetail } from './care';
import { eventSummaryOut } from './events';
import { storedFile } from './files';
import { menuDayOut } from './menus';
import { note } from './notes';
import { defineRoutes } from './route';
import { dateOrToday, dateOut, id, month, translatedOut } from './values';

const status = z.enum(ATTENDANCE_STATUSES);

const attendance = z.object({
  status,
  arrivedAt: z.string().nullable(),
  leftAt: z.string().nullable(),
  pickedUpBy: z.string().nullable(),
});

/** Against the child's own last 14 days. Null until five of them are known. */
const compared = z.enum(['less', 'usual', 'more']).nullable();
export type Comparison = z.infer<typeof compared>;

const itemOf = <Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) =>
  z.object({
    id: z.string(),
    kind: z.literal(kind),
    at: z.string(),
    /** When it was written or last corrected, which may be well after `at`. */
    recordedAt: z.string(),
    author: z.string(),
    comment: z.string().nullable(),
    edited: z.boolean(),
    ...shape,
  });

const timelineItem = z.discriminatedUnion('kind', [
  itemOf('arrival', { time: z.string() }),
  itemOf('departure', { pickedUpBy: z.string().nullable() }),
  itemOf('meal', { detail: mealDetail, compared }),
  /** A nap in progress has no end. */
  itemOf('sleep', {
    detail: z.object({ start: z.string(), end: z.string().nullable() }),
    compared,
  }),
  itemOf('mood', { detail: moodDetail }),
  itemOf('toilet', { detail: toiletDetail }),
  /** What one person added to one album at a go. */
  itemOf('photo', {
    albumId: z.string(),
    albumTitle: z.string(),
    photos: z.number(),
    videos: z.number(),
    files: z.array(
      storedFile.pick({ publicId: true, type: true, durationSec: true, thumbhash: true }),
    ),
  }),
  itemOf('note', { note }),
  itemOf('grade', { subjectId: z.string(), subject: translatedOut, value: z.number() }),
  itemOf('homework', { title: z.string(), dueDate: dateOut }),
]);
export type TimelineItem = z.infer<typeof timelineItem>;

const weekDay = z.object({ date: dateOut, open: z.boolean(), status: status.nullable() });
export type WeekDay = z.infer<typeof weekDay>;

const day = z.object({
  child: z.object({ id: z.string(), firstName: z.string(), lastName: z.string() }),
  date: dateOut,
  /** The server's time of reading. */
  asOf: z.string(),
  attendance: attendance.nullable(),
  /** Set on a weekly day off, with no reason, and on a closed day. */
  closed: z.object({ reason: translatedOut }).nullable(),
  /** Newest first. */
  timeline: z.array(timelineItem),
  menu: menuDayOut.nullable(),
  /** Monday to Sunday. */
  week: z.array(weekDay),
  /** The latest earlier day with attendance or care. Given only while this one has neither. */
  lastRecordedDate: dateOut.nullable(),
  /** Away and pick-up notices for this day and, on today, for later days. */
  notices: z.array(note),

  // The rest is about now, whichever day was asked for.
  branchPhone: z.string(),
  nextEvent: eventSummaryOut.nullable(),
  nextClosedDay: z.object({ date: dateOut, reason: translatedOut }).nullable(),
  homeworkDue: z.array(z.object({ id: z.string(), title: z.string(), dueDate: dateOut })),
  /** The caller's unread Inbox items, for all children. */
  unreadCount: z.number(),
  /** A parent's: the newest note from staff that they have not read. */
  unreadNote: z.object({ id: z.string(), authorName: z.string(), text: z.string() }).nullable(),
  unreadAnnouncement: z.object({ id: z.string(), title: translatedOut }).nullable(),
  /** A parent's: the earliest month that is still owed after its payment day. */
  overdue: z.object({ month: z.string(), remainder: z.string() }).nullable(),
});
export type Day = z.infer<typeof day>;

const dayInBrief = weekDay.extend({
  attendance: attendance.nullable(),
  closedReason: translatedOut.nullable(),
  meals: z.number(),
  /** Two for a whole portion. */
  eatenHalves: z.number(),
  sleepMinutes: z.number(),
});
export type DayInBrief = z.infer<typeof dayInBrief>;

const days = z.object({ days: z.array(dayInBrief) });
const dayParams = z.object({ id, date: dateOrToday });

export const dayRoutes = defineRoutes({
  'GET /children/:id/days/:date': {
    summary: 'Everything about one day of a child; the date may be `today`',
    params: dayParams,
    reply: day,
  },
  'GET /children/:id/weeks/:date': {
    summary: 'Attendance, meals and sleep for each day of the week that holds a date',
    params: dayParams,
    reply: days,
  },
  'GET /children/:id/months/:month': {
    summary: 'Attendance, meals and sleep for each day of a month',
    params: z.object({ id, month }),
    reply: days,
  },
});

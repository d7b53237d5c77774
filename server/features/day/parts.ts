// The queries behind one day. They run as a single statement, and each reads a short index range.
// Constants are literals: a bound value that meets a partial index makes SQLite plan every run anew.
import type { CalendarDate, Month } from '@kp/contract/rules/time';
import { sql } from 'kysely';
import { invitesChild } from '../../access/events';
import { gathered, type Nesting } from '../../db/gathered';
import type { Db } from '../../db/tables/index';
import { homeworkOf } from '../homework/queries';
import { notesOf } from '../notes/queries';
import { branchOf, calendarParts, type Stretch } from './calendar';

/** `first` and `last` are the Monday and Sunday around `date`. */
export type DayArgs = Stretch & {
  userId: string;
  date: CalendarDate;
  /** The instants at which `date` and the day after it begin. */
  startsAt: string;
  endsAt: string;
  usualFrom: CalendarDate;
  /** Notices are listed that begin by this day. */
  noticesUntil: CalendarDate;
  today: CalendarDate;
  now: string;
  closedUntil: CalendarDate;
  lateMonth: Month;
};

const MOST_NOTES = 100;
const MOST_NOTICES = 20;
const MOST_FILES = 200;
const MOST_DUE = 3;

const authorOf = (column: string) =>
  sql<string>`(select "displayName" from "users" where "users"."id" = ${sql.ref(column)})`;

const recordParts = (db: Db, { childId, date, usualFrom }: DayArgs, nest: Nesting) => ({
  visits: nest.all(
    db
      .selectFrom('visits')
      .select(['id', 'position', 'arrivedAt', 'arrivalCreatedAt', 'arrivalEditedAt'])
      .select(['leftAt', 'pickedUpBy', 'departureCreatedAt', 'departureEditedAt'])
      .select(authorOf('arrivalAuthorId').as('arrivalAuthor'))
      .select(authorOf('departureAuthorId').as('departureAuthor'))
      .where('childId', '=', childId)
      .where('date', '=', date),
  ),
  care: nest.all(
    db
      .selectFrom('careEntries')
      .select(['id', 'at', 'type', 'meal', 'measure', 'detail', 'note', 'createdAt', 'editedAt'])
      .select(authorOf('authorId').as('author'))
      .where('childId', '=', childId)
      .where('date', '=', date),
    { detail: 'jsonb' },
  ),
  runningNap: nest.one(
    db
      .selectFrom('runningNaps')
      .select(['id', 'start', 'createdAt', authorOf('authorId').as('author')])
      .where('childId', '=', childId)
      .where('date', '=', date),
  ),
  /** One row for each meal, and one with no meal for naps. */
  usual: nest.all(
    db
      .selectFrom('careEntries')
      .select(({ fn }) => [
        'meal',
        fn.count<number>('date').distinct().as('days'),
        fn.avg<number>('measure').as('average'),
      ])
      .where('childId', '=', childId)
      .where('date', '>=', usualFrom)
      .where('date', '<', date)
      .where('measure', 'is not', null)
      .groupBy('meal'),
  ),
});

const sharedParts = (db: Db, args: DayArgs, nest: Nesting) => ({
  menu: nest.one(
    db
      .selectFrom('menuDays')
      .select(['date', 'meals'])
      .where('branchId', '=', branchOf(db, args.childId))
      .where('date', '=', args.date),
    { meals: 'jsonb' },
  ),
  notes: nest.all(
    notesOf(db, args.childId)
      .where('notes.createdAt', '>=', args.startsAt)
      .where('notes.createdAt', '<', args.endsAt)
      .orderBy('notes.createdAt', 'desc')
      .limit(sql.lit(MOST_NOTES)),
    { fromParent: 'boolean' },
  ),
  notices: nest.all(
    notesOf(db, args.childId)
      .where('lastDate', '>=', args.date)
      .where('firstDate', '<=', args.noticesUntil)
      .orderBy('lastDate')
      .limit(sql.lit(MOST_NOTICES)),
    { fromParent: 'boolean' },
  ),
  files: nest.all(
    db
      .selectFrom('mediaTags')
      .innerJoin('mediaItems', 'mediaItems.id', 'mediaTags.itemId')
      .innerJoin('files', 'files.publicId', 'mediaItems.publicId')
      .innerJoin('albums', 'albums.id', 'mediaItems.albumId')
      .select(['mediaItems.id', 'mediaItems.albumId', 'mediaTags.createdAt', 'albums.title'])
      .select(['files.publicId', 'files.type', 'durationSec', 'thumbhash'])
      .select(authorOf('uploadedBy').as('author'))
      .where('mediaTags.childId', '=', args.childId)
      .where('mediaTags.createdAt', '>=', args.startsAt)
      .where('mediaTags.createdAt', '<', args.endsAt)
      .orderBy('mediaTags.createdAt', 'desc')
      .limit(sql.lit(MOST_FILES)),
  ),
});

const learningParts = (db: Db, args: DayArgs, nest: Nesting) => ({
  grades: nest.all(
    db
      .selectFrom('grades')
      .innerJoin('subjects', 'subjects.id', 'grades.subjectId')
      .select(['grades.id', 'subjectId', 'name as subject', 'value', 'comment', 'at'])
      .select(['grades.createdAt', 'editedAt', authorOf('authorId').as('author')])
      .where('childId', '=', args.childId)
      .where('date', '=', args.date),
    { subject: 'jsonb' },
  ),
  homework: nest.all(
    homeworkOf(db, args.childId)
      .select(['assignedAt as createdAt', 'editedAt', authorOf('authorId').as('author')])
      .where('assignedAt', '>=', args.startsAt)
      .where('assignedAt', '<', args.endsAt),
  ),
  homeworkDue: nest.all(
    homeworkOf(db, args.childId)
      .where('state', '=', sql.lit('assigned'))
      .where('homeworkStatuses.dueDate', '>=', args.today)
      .orderBy('homeworkStatuses.dueDate')
      .limit(sql.lit(MOST_DUE)),
  ),
});

const outlookParts = (db: Db, args: DayArgs, nest: Nesting) => ({
  nextEvent: nest.one(
    db
      .selectFrom('events')
      .select(['id', 'title', 'startsAt', 'endsAt', 'place'])
      .where(invitesChild(args.childId, args.today))
      .where('endsAt', '>', args.now)
      .orderBy('startsAt')
      .limit(sql.lit(1)),
    { title: 'jsonb' },
  ),
  nextClosedDay: nest.one(
    db
      .selectFrom('closedDays')
      .select(['date', 'reason'])
      .where('branchId', '=', branchOf(db, args.childId))
      .where('date', '>', args.today)
      .where('date', '<=', args.closedUntil)
      .orderBy('date')
      .limit(sql.lit(1)),
    { reason: 'jsonb' },
  ),
  unread: nest.one(
    db
      .selectFrom('notifications')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('userId', '=', args.userId)
      .where('readAt', 'is', null),
  ),
});

const familyParts = (db: Db, { childId, userId, lateMonth }: DayArgs, nest: Nesting) => ({
  unreadNote: nest.one(
    db
      .selectFrom('notes')
      .select(['id', 'text', authorOf('authorId').as('authorName')])
      .where('childId', '=', childId)
      .where('fromParent', '=', sql.lit(false))
      .where('createdAt', '>', ({ fn, selectFrom }) =>
        fn.coalesce(
          selectFrom('noteReads')
            .select('upTo')
            .where('userId', '=', userId)
            .where('noteReads.childId', '=', childId),
          sql.lit(''),
        ),
      )
      .orderBy('createdAt', 'desc')
      .limit(sql.lit(1)),
  ),
  unreadAnnouncement: nest.one(
    db
      .selectFrom('notifications')
      .select(['targetRef', 'title'])
      .where('userId', '=', userId)
      .where('readAt', 'is', null)
      .where('kind', '=', sql.lit('announcement'))
      // Sorting the few unread rows beats walking the whole Inbox in order.
      .orderBy(sql`"createdAt" || "id"`, 'desc')
      .limit(sql.lit(1)),
    { title: 'jsonb' },
  ),
  overdue: nest.one(
    db
      .selectFrom('charges')
      .select(['month', 'amount', 'paid'])
      .where('childId', '=', childId)
      .where('month', '<=', lateMonth)
      .whereRef('paid', '<', 'amount')
      .orderBy('month')
      .limit(sql.lit(1)),
  ),
});

const commonParts = (db: Db, args: DayArgs, nest: Nesting) => ({
  ...calendarParts(db, args, nest),
  ...recordParts(db, args, nest),
  ...sharedParts(db, args, nest),
  ...learningParts(db, args, nest),
  ...outlookParts(db, args, nest),
});

const readForStaff = gathered(commonParts);
const readForParent = gathered((db, args: DayArgs, nest) => ({
  ...commonParts(db, args, nest),
  ...familyParts(db, args, nest),
}));

export type DayParts = Awaited<ReturnType<typeof readForParent>>;

/** Staff are never sent what is the family's alone, such as a debt. */
export async function readParts(db: Db, args: DayArgs, forParent: boolean): Promise<DayParts> {
  if (forParent) return readForParent(db, args);
  const parts = await readForStaff(db, args);
  return { ...parts, unreadNote: null, unreadAnnouncement: null, overdue: null };
}

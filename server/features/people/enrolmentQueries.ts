import type { EnrolmentRecord } from '@kp/contract/api/people';
import { enrolmentStatusOn } from '@kp/contract/rules/enrolments';
import { fromQepik } from '@kp/contract/rules/money';
import type { CalendarDate } from '@kp/contract/rules/time';
import type { InferResult } from 'kysely';
import { readPage } from '../../db/helpers';
import type { Db } from '../../db/tables/index';
import { found } from '../../platform/errors';
import { teachersByGroup } from './groups';

const enrolmentsWithNames = (db: Db) =>
  db
    .selectFrom('enrolments')
    .leftJoin('groups', 'groups.id', 'enrolments.groupId')
    .leftJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('branches', (join) =>
      join.on((eb) =>
        eb('branches.id', '=', eb.fn.coalesce('groups.branchId', 'courses.branchId')),
      ),
    )
    .selectAll('enrolments')
    .select([
      'groups.name as groupName',
      'courses.title as courseTitle',
      'branches.name as branchName',
    ]);

type Rows = InferResult<ReturnType<typeof enrolmentsWithNames>>;

async function describeEnrolments(
  db: Db,
  rows: Rows,
  today: CalendarDate,
): Promise<EnrolmentRecord[]> {
  const teachersOf = await teachersByGroup(
    db,
    rows.flatMap(({ groupId }) => groupId ?? []),
  );
  return rows.map((row) => ({
    ...row,
    title: row.courseTitle ?? { az: row.groupName ?? '' },
    teachers: teachersOf(row.groupId)
      .filter(({ status }) => status === 'active')
      .map(({ name }) => name),
    status: enrolmentStatusOn(row, today),
    monthlyFee: fromQepik(row.monthlyFee),
  }));
}

export async function readEnrolment(db: Db, id: string, today: CalendarDate) {
  const rows = await enrolmentsWithNames(db).where('enrolments.id', '=', id).execute();
  return found((await describeEnrolments(db, rows, today))[0]);
}

export async function listEnrolments(
  db: Db,
  childId: string,
  today: CalendarDate,
  cursor?: string,
) {
  const page = await readPage(enrolmentsWithNames(db).where('childId', '=', childId), {
    by: ['enrolments.startDate', 'enrolments.createdAt', 'enrolments.id'],
    direction: 'desc',
    cursor,
  });
  return { ...page, items: await describeEnrolments(db, page.items, today) };
}

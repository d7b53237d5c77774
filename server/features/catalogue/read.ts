import type { Branch, Catalogue, Course, Institution, Service } from '@kp/contract/api/catalogue';
import { fromQepik } from '@kp/contract/rules/money';
import type { CalendarDate } from '@kp/contract/rules/time';
import { readPublicPhone } from '@kp/contract/rules/typedContacts';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import { isValidPhoneNumber } from 'libphonenumber-js/mobile';
import type { Db, Tables } from '../../db/tables/index';

const moneyOf = (qepik: number | null) => (qepik === null ? null : fromQepik(qepik));
const isMobile = (phone: string | null) => phone !== null && isValidPhoneNumber(phone);

export const courseOf = (row: Selectable<Tables['courses']>): Course => ({
  ...row,
  monthlyPrice: moneyOf(row.monthlyPrice),
});

export const serviceOf = (row: Selectable<Tables['services']>): Service => ({
  ...row,
  price: moneyOf(row.price),
  currency: 'AZN',
});

export async function readInstitution(db: Db): Promise<Institution> {
  const row = await db.selectFrom('institution').selectAll().executeTakeFirst();
  const institution = row ?? { name: {}, about: {}, phone: null, links: [] };
  return { ...institution, mobile: isMobile(institution.phone) };
}

function byBranch<Row extends { branchId: string }>(rows: Row[]) {
  const groups = new Map<string, Row[]>(rows.map(({ branchId }) => [branchId, []]));
  for (const row of rows) groups.get(row.branchId)?.push(row);
  return (branchId: string) => groups.get(branchId) ?? [];
}

type Offers = 'active' | 'all' | 'none';

/** The branches that meet a condition, oldest first, each with all that hangs on it. */
export async function readBranches(
  db: Db,
  today: CalendarDate,
  which: Expression<SqlBool>,
  offers: Offers,
): Promise<Branch[]> {
  const chosen = db.selectFrom('branches').where(which);
  const ids = chosen.select('branches.id');
  const wanted = {
    active: sql<SqlBool>`"active" = ${true}`,
    all: sql<SqlBool>`1 = 1`,
    none: sql<SqlBool>`1 = 0`,
  }[offers];
  const branches = await chosen.selectAll().orderBy('createdAt').orderBy('id').execute();
  const closedDays = byBranch(
    await db
      .selectFrom('closedDays')
      .selectAll()
      .where('branchId', 'in', ids)
      .where('date', '>=', today)
      .orderBy('date')
      .execute(),
  );
  const photos = byBranch(
    await db
      .selectFrom('branchPhotos')
      .innerJoin('files', 'files.publicId', 'branchPhotos.publicId')
      .select(['files.publicId as id', 'branchId', 'width', 'height', 'thumbhash'])
      .where('branchId', 'in', ids)
      .orderBy('position')
      .execute(),
  );
  const courses = byBranch(
    await db
      .selectFrom('courses')
      .selectAll()
      .where('branchId', 'in', ids)
      .where(wanted)
      .orderBy('ageMin')
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  );
  const services = byBranch(
    await db
      .selectFrom('services')
      .selectAll()
      .where('branchId', 'in', ids)
      .where(wanted)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  );
  return branches.map((branch) => ({
    ...branch,
    phone: readPublicPhone(branch.phone) ?? branch.phone,
    mobile: isMobile(branch.phone),
    closedDays: closedDays(branch.id),
    photos: photos(branch.id),
    courses: courses(branch.id).map(courseOf),
    services: services(branch.id).map(serviceOf),
  }));
}

export const readCatalogue = async (db: Db, today: CalendarDate): Promise<Catalogue> => ({
  institution: await readInstitution(db),
  branches: await readBranches(db, today, sql`"branches"."active" = ${true}`, 'active'),
});

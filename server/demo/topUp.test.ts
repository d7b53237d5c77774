import { expect, onTestFinished, test } from 'vitest';
import { canSeeChild } from '../access/rules';
import { closeContext, createContext } from '../live/context';
import { createClock } from '../platform/clock';
import { readSettings } from '../platform/settings';
import { scratchFolder } from '../testing/cli';
import { freshDatabase } from '../testing/database';
import { fillDemo } from './index';
import { planInstitution, SIZES } from './plan';

const SIZE = { ...SIZES.demo, weeks: 1 };

async function demoFrom(date) {
  const { db, url, drop } = await freshDatabase();
  const settings = readSettings('demo', { DATA_DIR: scratchFolder(), DATABASE_URL: url });
  let today = date;
  const clock = createClock(settings.timeZone, () => Date.parse(`${today}T11:00:00Z`));
  const context = await createContext(db, clock, settings);
  onTestFinished(() => closeContext(context).then(drop));
  const startOn = (next) => {
    today = next;
    return fillDemo(context, SIZE);
  };
  await startOn(date);
  return { db, startOn, ...planInstitution(SIZE, date) };
}

test('a top-up respects removed homework, a child who left and an unlinked parent', async () => {
  const { db, startOn, children } = await demoFrom('2025-03-17');
  const [unlinked, left, other] = children;
  const dueTomorrow = db.selectFrom('homework').select('id').where('dueDate', '=', '2025-03-18');
  await db.deleteFrom('homeworkStatuses').where('homeworkId', 'in', dueTomorrow).execute();
  await db.deleteFrom('homework').where('dueDate', '=', '2025-03-18').execute();
  await db.deleteFrom('parentLinks').where('childId', '=', unlinked.id).execute();
  await db
    .updateTable('enrolments')
    .set({ status: 'ended', endDate: '2025-03-16' })
    .where('childId', '=', left.id)
    .execute();
  const rowsOf = (table, { id }) =>
    db.selectFrom(table).selectAll().where('childId', '=', id).execute();
  const read = () => Promise.all([rowsOf('notes', unlinked), rowsOf('homeworkStatuses', left)]);
  const before = await read();

  await startOn('2025-03-19');
  expect(await dueTomorrow.execute()).toEqual([]);
  expect(await read()).toEqual(before);
  expect(await rowsOf('homeworkStatuses', other)).toContainEqual(
    expect.objectContaining({ dueDate: '2025-03-20' }),
  );
});

test('teachers keep their children when the clock is set far back', async () => {
  const { db, startOn, children } = await demoFrom('2026-03-16');
  const [{ id, teacherIds }] = children;
  await startOn('2025-03-10');
  const teacher = { id: teacherIds[0], role: 'teacher', today: '2025-03-10' };
  expect(await canSeeChild(db, teacher, id)).toBe(true);
  const days = await db.selectFrom('attendance').select('date').where('childId', '=', id).execute();
  expect(days).toEqual(expect.arrayContaining([{ date: '2025-03-10' }, { date: '2026-03-16' }]));
});

import { expect, test } from 'vitest';
import { startServer, TODAY } from '../../testing/server';

test('the roster, grades and homework give staff a date of birth for namesakes only', async () => {
  const { as, ids, db } = await startServer();
  const subject = (await as.admin.post('/subjects', { name: { az: 'Rəsm' } })).body;
  const task = { groupId: ids.group, title: 'Şeir', body: '', dueDate: TODAY };
  const homework = `/homework/${(await as.teacher.post('/homework', task)).body.id}`;
  const read = async (path, client = as.teacher) => (await client.get(path)).body;
  const datesIn = (rows) => rows.flatMap((row) => row.namesakeBirthDate ?? []).sort();
  const shown = async () =>
    [
      (await read(`/groups/${ids.group}/roster/today`)).children,
      (await read(`/groups/${ids.group}/grades?subjectId=${subject.id}&date=${TODAY}`)).children,
      (await read(homework)).statuses,
    ].map(datesIn);
  expect(await shown()).toEqual([[], [], []]);

  const dates = ['2021-02-03', '2021-06-15'];
  for (const [index, id] of [ids.child, ids.classmate].entries()) {
    const namesake = { firstName: 'Aylin', lastName: 'Əliyeva', birthDate: dates[index] };
    await db.updateTable('children').set(namesake).where('id', '=', id).execute();
  }
  expect(await shown()).toEqual([dates, dates, dates]);
  expect(datesIn((await read(homework, as.parent)).statuses)).toEqual([]);
});

import { expect, test } from 'vitest';
import { startServer, TODAY } from '../../testing/server';

async function start() {
  const server = await startServer();
  const { as, ids } = server;
  const subjectId = (await as.admin.post('/subjects', { name: { az: 'Nitq', ru: 'Речь' } })).body
    .id;
  return {
    ...server,
    subjectId,
    grade: (date, ...entries) =>
      as.teacher.put('/grades', {
        subjectId,
        date,
        entries: entries.map((entry) => ({ childId: ids.child, ...entry })),
      }),
    read: async (path) => (await as.parent.get(`/children/${ids.child}/${path}`)).body,
  };
}

test('a parent sees the latest value, the entries, and corrections as edited', async () => {
  const { grade, read, subjectId } = await start();
  await grade(TODAY, { value: 4 });
  await grade('2025-03-05', { value: 3, comment: 'Shy' });
  await grade(TODAY, { value: 5, comment: 'Bold' });
  expect((await read('subjects')).items).toMatchObject([{ id: subjectId, value: 5, date: TODAY }]);
  expect((await read(`grades?subjectId=${subjectId}`)).items).toMatchObject([
    { value: 5, comment: 'Bold', edited: true },
    { value: 3, comment: 'Shy', edited: false },
  ]);
  expect((await read('days/today')).timeline).toMatchObject([
    { kind: 'grade', value: 5, edited: true },
  ]);

  await grade(TODAY, { value: null });
  expect((await read('subjects')).items).toMatchObject([{ value: 3 }]);
});

test('a roster of grades is saved whole or not at all', async () => {
  const { grade, read, ids, as, subjectId } = await start();
  expect((await grade(TODAY, { value: 5 }, { childId: ids.farChild, value: 5 })).status).toBe(404);
  expect((await grade(TODAY, { value: 5 }, { childId: ids.classmate, value: 6 })).status).toBe(400);
  expect((await grade('2025-03-13', { value: 5 })).body.code).toBe('grade_in_future');
  await as.admin.patch(`/subjects/${subjectId}`, { active: false });
  expect((await grade(TODAY, { value: 5 })).body.code).toBe('subject_inactive');
  expect((await read('subjects')).items).toEqual([]);
});

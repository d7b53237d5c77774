import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const lunch = (az) => [{ meal: 'lunch', items: { az } }];

async function start() {
  const server = await startServer();
  const { as, ids } = server;
  const branch = `/branches/${ids.branch}`;
  return {
    ...server,
    save: (date, meals) => as.admin.put(`${branch}/menus/${date}`, { meals }),
    copy: (date) => as.admin.post(`${branch}/menu-weeks/${date}/copy`),
    week: async (date) => (await as.parent.get(`${branch}/menu-weeks/${date}`)).body.days,
  };
}

test('a day keeps its meals in order, drops blank ones and reaches the branch’s parents', async () => {
  const { as, connect, save, week } = await start();
  const [near, far] = await Promise.all([connect(as.parent), connect(as.farParent)]);
  const breakfast = { meal: 'breakfast', items: { ru: 'Каша' } };
  await save('2025-03-12', [{ meal: 'snack', items: { az: ' ' } }, ...lunch('Dovğa'), breakfast]);
  const days = await week('2025-03-16');
  expect(days.map(({ open }) => open)).toEqual([true, true, true, true, true, false, false]);
  expect(days[2]).toMatchObject({ date: '2025-03-12', meals: [breakfast, ...lunch('Dovğa')] });
  expect(await near.settled()).toEqual([{ type: 'plans.changed' }]);
  expect(await far.settled()).toEqual([]);

  expect(
    (await save('2025-03-12', [...lunch('Plov'), ...lunch('Piti')])).body.fields.meals,
  ).toMatch(/once a day/);
  await save('2025-03-12', lunch(''));
  expect((await week('2025-03-12'))[2].meals).toEqual([]);
});

test('copying takes the last week with a menu, and leaves entered and closed days alone', async () => {
  const { db, ids, save, copy, week } = await start();
  expect(await copy('2025-03-24')).toMatchObject({
    status: 409,
    body: { code: 'menu_none_earlier' },
  });
  await save('2025-03-06', lunch('Older'));
  for (const day of ['10', '11', '12']) await save(`2025-03-${day}`, lunch(`Dish ${day}`));
  await save('2025-03-25', lunch('Typed'));
  await db
    .insertInto('closedDays')
    .values({ branchId: ids.branch, date: '2025-03-26', reason: {} })
    .execute();

  expect((await copy('2025-03-27')).body).toEqual({ copiedFrom: '2025-03-10', copiedDays: 1 });
  expect((await copy('2025-03-27')).body.copiedDays).toBe(0);
  expect((await week('2025-03-24')).map(({ meals }) => meals)).toEqual([
    lunch('Dish 10'),
    lunch('Typed'),
    [],
    [],
    [],
    [],
    [],
  ]);
});

test('a day that was closed last week is copied from the week before', async () => {
  const { db, ids, save, copy, week } = await start();
  await save('2025-03-14', lunch('Fish'));
  await save('2025-03-17', lunch('Dovğa'));
  await db
    .insertInto('closedDays')
    .values({ branchId: ids.branch, date: '2025-03-21', reason: {} })
    .execute();
  await copy('2025-03-24');
  expect((await week('2025-03-24')).map(({ meals }) => meals)).toEqual([
    lunch('Dovğa'),
    [],
    [],
    [],
    lunch('Fish'),
    [],
    [],
  ]);
});

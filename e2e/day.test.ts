import { randomUUID } from 'node:crypto';
import {
  DEMO_PASSWORD,
  expect,
  expectAccessible,
  readyForOffline,
  shown,
  SMALL_PHONE,
  test,
  TODAY,
} from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).first();

const record = (teacher, childId, time, type, detail) =>
  teacher.post('/care-entries', {
    clientId: randomUUID(),
    entries: [{ childId, type, at: `${TODAY}T${time}:00+04:00`, detail }],
  });

async function addFather(apiAs, { login: mothers, branchId, childId }) {
  const admin = await apiAs('admin');
  const login = `${mothers}-father`;
  const account = { role: 'parent', login, displayName: 'Rauf Sınaqov', branchIds: [branchId] };
  const { id, temporaryPassword: currentPassword } = await admin.post('/users', account);
  await admin.put(`/children/${childId}/parents/${id}`, { relation: 'father' });
  const father = await apiAs({ login, password: currentPassword });
  await father.post('/auth/change-password', { currentPassword, newPassword: DEMO_PASSWORD });
  return { login, password: DEMO_PASSWORD };
}

test('8: a note written offline shows a clock, outlives a restart and reaches the teacher', async ({
  openAs,
  newFamily,
}) => {
  const family = await newFamily();
  const [parent, teacher] = await Promise.all([
    openAs(family, { path: '/today' }),
    openAs('teacher', { path: `/notes?childId=${family.childId}` }),
  ]);
  await readyForOffline(parent);
  await parent.context().setOffline(true);
  await expect(shown(parent, /^No connection/)).toBeVisible();

  await button(parent, /^Note$/).click();
  await parent.getByLabel('Write a note').fill('She has a slight cough');
  await button(parent, 'Send').click();
  await expect(shown(parent, 'Waiting to be sent')).toBeVisible();
  await parent.reload();
  await expect(shown(parent, 'She has a slight cough')).toBeVisible();
  await expect(shown(parent, 'Waiting to be sent')).toBeVisible();
  await expect(shown(teacher, 'No notes yet')).toBeVisible();
  await expectAccessible(parent);

  await parent.context().setOffline(false);
  await expect(teacher.getByText('She has a slight cough')).toHaveCount(1);
  await expect(shown(parent, /^Read$/)).toBeVisible();
});

test('a whole day, with two teachers and two parents, one abroad and offline for a while', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const { childId, firstName, lastName } = family;
  const [first, second] = await Promise.all([apiAs('teacher'), apiAs('teacher3')]);
  const [mother, father, morning, evening] = await Promise.all([
    openAs(family, { path: '/today' }),
    addFather(apiAs, family).then((account) =>
      openAs(account, { path: '/today', timezoneId: 'America/New_York', language: 'ru' }),
    ),
    openAs('teacher', { path: '/groups' }),
    openAs('teacher3', { path: '/groups' }),
  ]);

  await test.step('arrival', async () => {
    await expect(shown(mother, 'Not recorded yet')).toBeVisible();
    await expectAccessible(mother);
    await button(morning, `Check in: ${firstName} ${lastName}`).click();
    await expect(shown(mother, /^At kindergarten since 15:/)).toBeVisible();
    const arrival = { status: 'present', arrivedAt: '08:40' };
    await first.put(`/children/${childId}/attendance/${TODAY}`, arrival);
    await expect(shown(mother, 'Sevda Həsənova · edited')).toBeVisible();
    await expect(shown(father, 'В саду с 08:40')).toBeVisible();
    await expect(shown(father, 'Бакинское время')).toBeVisible();
  });

  await test.step('the father loses his connection and keeps the last truth', async () => {
    await readyForOffline(father);
    await father.context().setOffline(true);
    await expect(shown(father, /^Нет связи · обновлено/)).toBeVisible();
    await button(father, 'Кто заберёт').click();
    await father.getByLabel('Кто придёт').fill('Sevil');
    await button(father, 'Отправить').click();
    await expect(shown(father, 'Ждёт отправки')).toBeVisible();

    await record(second, childId, '12:15', 'meal', { meal: 'lunch', portion: 'half' });
    await first.post('/naps', { childIds: [childId], start: '13:35' });
    await expect(shown(mother, 'Asleep since 13:35')).toBeVisible();
    await expect(shown(mother, 'Lunch · ate half')).toBeVisible();
    await expectAccessible(mother);
    await expect(shown(father, 'В саду с 08:40')).toBeVisible();
  });

  await test.step('he catches up, and his notice reaches everyone', async () => {
    await father.context().setOffline(false);
    await expect(shown(father, 'Спит с 13:35')).toBeVisible();
    await expect(shown(father, 'Ещё не прочитано')).toBeVisible();
    await expect(shown(mother, 'Pick-up: Sevil')).toBeVisible();
  });

  await test.step('a teacher’s note waits for each parent separately', async () => {
    await first.post(`/children/${childId}/notes`, { clientId: randomUUID(), text: 'A jumper' });
    await button(mother, /Sevda Həsənova · new note/).click();
    await button(mother, 'Back').click();
    await expect(mother.getByText('new note')).toBeHidden();
    await expect(shown(father, 'Sevda Həsənova · новая записка')).toBeVisible();
  });

  await test.step('the other teacher hands the child over', async () => {
    await button(evening, `Out: ${firstName} ${lastName}`).click();
    await evening.getByRole('dialog').getByRole('button', { name: /Sevil/ }).click();
    await expect(shown(mother, /^Went home at 15:/)).toBeVisible();
    await expect(shown(mother, /^Picked up by Sevil\. Ate about half\. Slept 1\sh/)).toBeVisible();
    await expect(shown(father, 'Прочитано воспитателем')).toBeVisible();
    await expect(button(morning, `Back in: ${firstName} ${lastName}`)).toBeVisible();
    await expectAccessible(father);

    await mother.goto('/attendance');
    await expect(shown(mother, 'Present: 1')).toBeVisible();
    await expect(shown(mother, /^Sevil$/)).toBeVisible();
    await expectAccessible(mother);
  });
});

test('the row being read stays put, and absent, excused and closed days are told', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const { childId } = family;
  const teacher = await apiAs('teacher');
  const attend = (date, body) => teacher.put(`/children/${childId}/attendance/${date}`, body);
  await attend('2025-03-11', { status: 'absent' });
  await attend('2025-03-10', { status: 'excused' });
  await attend(TODAY, { status: 'present', arrivedAt: '08:40' });
  for (const time of ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00']) {
    await record(teacher, childId, time, 'toilet', { kind: 'potty' });
  }
  const page = await openAs(family, { path: '/today', viewport: SMALL_PHONE, hasTouch: true });
  const weekKept = page.waitForResponse(/days\/2025-03-05/);

  const row = shown(page, /^11:00$/);
  await row.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  const before = await row.boundingBox();
  await record(teacher, childId, '14:30', 'mood', { mood: 'happy' });
  await expect(page.getByText('Mood · Happy')).toBeAttached();
  expect((await row.boundingBox()).y).toBeCloseTo(before.y, -1);

  await Promise.all([weekKept, readyForOffline(page)]);
  await page.context().setOffline(true);
  const devtools = await page.context().newCDPSession(page);
  for (const state of [/^Absent$/, 'Excused absence']) {
    for (const [type, x] of [['touchStart', 90], ['touchMove', 230], ['touchEnd']]) {
      const touchPoints = x ? [{ x, y: 200 }] : [];
      await devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await expect(shown(page, state)).toBeVisible();
    await expectAccessible(page);
  }
  await button(page, 'Choose a day').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sunday, 9 March' }).click();
  await expect(shown(page, 'The kindergarten is closed')).toBeVisible();
  await expectAccessible(page);
});

import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, readyForOffline, shown, test, TODAY } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).first();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choice = (page: Page, group: string, name: string) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).first();

test('3, 4, 5: typed times are checked, and reach a parent abroad at once', async ({
  openAs,
  newFamily,
}) => {
  const family = await newFamily();
  const parent = await openAs(family, { path: '/attendance', timezoneId: 'America/New_York' });
  const teacher = await openAs('teacher', { timezoneId: 'Asia/Tokyo' });
  await button(teacher, new RegExp(`^${family.firstName}`)).click();

  await test.step('3: check-in at 08:40', async () => {
    await button(teacher, 'Times and status').click();
    await field(teacher, 'Check-in time').fill('8.40');
    await expectAccessible(teacher);
    await button(teacher, 'Save').click();
    await expect(parent.getByRole('button', { name: /12 March.*Present/ })).toBeVisible();
    await expect(shown(parent, '08:40')).toBeVisible();
  });

  await test.step('4: check-out at 08:00 is rejected', async () => {
    await button(teacher, 'Times and status').click();
    await field(teacher, 'Check-out time').fill('08:00');
    await button(teacher, 'Save').click();
    await expect(shown(teacher, 'Check-out cannot be before check-in.')).toBeVisible();
    await field(teacher, 'Check-out time').fill('18:00');
    await button(teacher, 'Save').click();
    await expect(shown(teacher, 'Are you sure?')).toBeVisible();
    await button(teacher, 'Save anyway').click();
    await expect(shown(parent, '18:00')).toBeVisible();
  });

  async function addNap(start: string, end: string) {
    await field(teacher, 'Fell asleep at').fill(start);
    await field(teacher, 'Woke at').fill(end);
    await button(teacher, 'Save').click();
  }

  await test.step('5: a nap from 13:00 to 14:30', async () => {
    await parent.goto('/care');
    await button(teacher, 'Nap').click();
    await addNap('13:00', '17:01');
    await expect(shown(teacher, 'A nap cannot be longer than 4 hours.')).toBeVisible();
    await addNap('13:00', '14:30');
    await expect(shown(parent, '13:00–14:30')).toBeVisible();
  });

  await test.step('an overlapping nap replaces it on request, and can be removed', async () => {
    await button(teacher, 'Nap').click();
    await addNap('13:30', '14:45');
    await expect(shown(teacher, /already has a nap from 13:00 to 14:30/)).toBeVisible();
    await button(teacher, 'Replace').click();
    await expect(shown(parent, '13:30–14:45')).toBeVisible();
    await expect(shown(parent, 'edited')).toBeVisible();
    await expectAccessible(teacher);
    await button(teacher, /13:30–14:45/).click();
    await button(teacher, 'Remove this record').click();
    await button(teacher, 'Remove').click();
    await expect(shown(parent, '13:30–14:45')).toBeHidden();
  });
});

test('two teachers share a room without doubles', async ({ openAs, apiAs, ownServer }) => {
  // 07:00 in Baku: nobody has come yet.
  const server = await ownServer({ env: { DEMO_NOW: '2025-03-12T03:00:00Z' } });
  const mother = await apiAs('parent', server);
  const aylinId = mother.me.children[0].id;
  const notice = { clientId: randomUUID(), kind: 'pickup', date: TODAY, person: 'Zəhra nənə' };
  const [first, second] = await Promise.all([
    openAs('teacher', { server }),
    openAs('teacher3', { server }),
  ]);
  const aylin = 'Aylin Əliyeva';

  await test.step('one tap, taken back; then everyone', async () => {
    await button(first, `Check in: ${aylin}`).click();
    await expect(shown(second, 'Here: 1 of 22')).toBeVisible();
    await button(first, 'Undo').click();
    await expect(shown(second, 'Here: 0 of 22')).toBeVisible();
    await button(second, /^Check in everyone expected/).click();
    await button(second, 'Check them in').click();
    await expect(button(first, `Out: ${aylin}`)).toBeVisible();
    await expectAccessible(first);
  });

  await test.step('both open the meal; the second finds it done', async () => {
    for (const page of [first, second]) {
      await button(page, 'Meal').click();
      await choice(page, 'Everyone here', 'All').click();
    }
    await choice(first, aylin, 'Half').click();
    await expect(
      first.getByRole('img', { name: 'Allergy: Qoz-fındıq' }).filter({ visible: true }).first(),
    ).toBeVisible();
    await expectAccessible(first);
    await button(first, /^Save for \d+ children/).click();
    await expect(choice(second, aylin, 'Half')).toBeChecked();
    await choice(second, aylin, 'None').click();
    await button(second, 'Save for 1 child').click();
    await expect(shown(second, 'Saved for 1 child')).toBeVisible();
    const { timeline } = await mother.get(`/children/${aylinId}/days/today`);
    expect(timeline.filter(({ kind }) => kind === 'meal')).toMatchObject([
      { detail: { portion: 'none' }, edited: true },
    ]);
  });

  await test.step('one starts the nap and the other ends it', async () => {
    await button(first, 'Nap').click();
    await button(first, 'Type the times').click();
    await field(first, 'Fell asleep at').fill('6:30');
    await button(first, /^Start nap for/).click();
    await expect(shown(second, 'Asleep since 06:30')).toBeVisible();
    await button(second, 'Nap').click();
    await expectAccessible(second);
    await button(second, /^Everyone is awake/).click();
    await button(second, 'End the naps').click();
    await expect(shown(first, 'Asleep since 06:30')).toBeHidden();
    await expect(shown(second, /06:30–07:0\d/)).toBeVisible();
  });

  await test.step('check-out offers today’s pick-up notice', async () => {
    await mother.post(`/children/${aylinId}/notes`, notice);
    await expect(shown(first, 'Pick-up: Zəhra nənə')).toBeVisible();
    await button(first, `Out: ${aylin}`).click();
    await expect(button(first, /^Leyla Əliyeva/)).toBeVisible();
    await button(first, /^Zəhra nənə/).click();
    await expect(button(first, `Back in: ${aylin}`)).toBeVisible();
    const { attendance } = await mother.get(`/children/${aylinId}/days/today`);
    expect(attendance.pickedUpBy).toBe('Zəhra nənə');
  });

  await test.step('offline the roster stays, and its taps are off', async () => {
    await readyForOffline(first);
    await first.context().setOffline(true);
    await expect(button(first, `Back in: ${aylin}`)).toBeDisabled();
  });
});

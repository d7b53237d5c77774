import { expect, expectAccessible, shown, test } from './support/fixtures';

test('a copied and edited menu reaches a parent who reads Russian', async ({ openAs, apiAs }) => {
  const { me } = await apiAs('teacher');
  const [parent, admin] = await Promise.all([
    openAs('parent2', { path: '/menu', language: 'ru' }),
    openAs('admin', { path: '/menu' }),
  ]);
  await expect(shown(parent, 'Чечевичный суп')).toBeVisible();
  await expect(shown(parent, 'Göy qutabı')).toBeVisible();
  await expectAccessible(parent);

  const { az, en } = me.groups[0].branchName;
  await admin.getByRole('button', { name: en ?? az }).click();
  for (let week = 0; week < 2; week++) {
    await parent.getByRole('button', { name: 'Следующая неделя' }).click();
    await admin.getByRole('button', { name: 'Next week' }).click();
  }
  await expect(shown(parent, 'Меню на этот день пока нет')).toBeVisible();
  await admin.getByRole('button', { name: 'Copy the last week' }).click();
  await expect(shown(parent, 'Чечевичный суп')).toBeVisible();

  await admin.getByRole('button', { name: /Friday, 28 March.*Vegetable soup/ }).click();
  await admin.getByLabel('Lunch (Русский)').fill('Пити');
  await admin.getByRole('button', { name: 'Save' }).click();
  await parent.getByRole('tab', { name: 'Пт' }).click();
  await expect(shown(parent, 'Пити')).toBeVisible();
});

test('an event typed abroad keeps Baku time and reaches its group', async ({ openAs, apiAs }) => {
  const [group] = (await apiAs('teacher')).me.groups;
  const abroad = { timezoneId: 'America/New_York' };
  const [parent, admin] = await Promise.all([
    openAs('parent2', { path: '/calendar', ...abroad }),
    openAs('admin', { path: '/events', ...abroad }),
  ]);
  await admin.getByRole('button', { name: 'New event' }).click();
  const form = admin.getByRole('dialog');
  await form.getByLabel('Title (English)').fill('Picnic');
  for (const [name, text] of Object.entries({
    Date: '2.4.25',
    Starts: '9.30',
    Ends: '9',
    Place: 'Bulvar',
  })) {
    await form.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await form.getByRole('button', { name: /^Branch/ }).click();
  await admin.getByRole('radio', { name: group.branchName.en ?? group.branchName.az }).click();
  await form.getByRole('button', { name: /^Groups/ }).click();
  await admin.getByRole('checkbox', { name: group.name }).click();
  await admin.getByRole('button', { name: 'Done' }).click();
  await admin.getByRole('button', { name: 'Save' }).click();
  await expect(shown(admin, 'The event must end after it starts.')).toBeVisible();
  await form.getByRole('textbox', { name: 'Ends' }).fill('11');
  await admin.getByRole('button', { name: 'Save' }).click();

  await parent.getByRole('button', { name: /Picnic/ }).click();
  for (const text of [
    'Wednesday, 2 April 2025',
    /^09:30–11:00$/,
    'Baku time',
    /^Bulvar$/,
    group.name,
  ]) {
    await expect(shown(parent, text)).toBeVisible();
  }
  await expectAccessible(parent);

  await admin.getByRole('searchbox').fill('picnic');
  await admin.getByRole('button', { name: /Picnic/ }).click();
  await admin.getByRole('button', { name: 'Remove the event' }).click();
  await admin
    .getByRole('dialog', { name: 'Remove the event' })
    .getByRole('button', { name: 'Remove the event' })
    .click();
  await expect(shown(parent, 'no longer open to you')).toBeVisible();
});

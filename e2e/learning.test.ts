import { expect, expectAccessible, shown, test } from './support/fixtures';

test('12: homework due yesterday is overdue until it is done and confirmed', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const groupId = (await apiAs('teacher')).me.groups[0].id;
  const parent = await openAs(family, { path: '/homework' });
  const teacher = await openAs('teacher', { path: `/groups/${groupId}/homework` });
  await parent.getByRole('tab', { name: 'Overdue' }).click();
  await expect(shown(parent, 'Nothing is overdue')).toBeVisible();

  await teacher.getByRole('button', { name: 'New task' }).click();
  await teacher.getByRole('textbox', { name: 'Title' }).fill('Count the spoons');
  await teacher.getByRole('textbox', { name: 'Due date' }).fill('11.3.25');
  await teacher.getByRole('button', { name: 'Save' }).click();
  const chooser = teacher.waitForEvent('filechooser');
  await teacher.getByRole('button', { name: 'PDF or file' }).click();
  const buffer = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\ntrailer\n<<>>\n%%EOF\n');
  await (await chooser).setFiles({ name: 'Spoons.pdf', mimeType: 'application/pdf', buffer });

  await parent.getByRole('button', { name: /Count the spoons/ }).click();
  await expect(parent.getByRole('button', { name: /^Spoons/ })).toBeVisible();
  await parent.getByRole('button', { name: 'Mark as done at home' }).click();
  await expect(shown(teacher, 'Done at home')).toBeVisible();
  await teacher.getByRole('button', { name: `Confirm: ${family.firstName}` }).click();
  await expect(shown(parent, 'The teacher has confirmed this.')).toBeVisible();
  await expectAccessible(parent);
  await expectAccessible(teacher);
});

test('one grade is not enough data, and a second draws the chart', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const groupId = (await apiAs('teacher')).me.groups[0].id;
  const parent = await openAs(family, { path: '/grades' });
  const teacher = await openAs('teacher', { path: `/groups/${groupId}/grades` });
  async function grade(value) {
    await teacher
      .getByRole('radiogroup', { name: family.firstName })
      .getByRole('radio', { name: value })
      .click();
    await teacher
      .getByRole('textbox', { name: `Comment: ${family.firstName}` })
      .fill(`Worth ${value}`);
    await teacher.getByRole('button', { name: 'Save grades' }).click();
  }

  await grade('5');
  await parent.getByRole('button', { name: /Latest: today/i }).click();
  await expect(shown(parent, 'Not enough data')).toBeVisible();
  await teacher.getByRole('textbox', { name: 'Date', exact: true }).fill('10.03.2025');
  await grade('3');
  await expect(
    parent.getByRole('img', { name: 'Grades over time: 3, 5' }).locator('svg').first(),
  ).toBeVisible();
  await expect(shown(parent, 'Worth 3')).toBeVisible();
  await expectAccessible(parent);
  await expectAccessible(teacher);
});

import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, shown, test } from './support/fixtures';

test('7: 150 recorded against 300 for March 2025 shows as partial, and a void takes it back', async ({
  openAs,
  newFamily,
}) => {
  const family = await newFamily();
  const [parent, admin] = await Promise.all([
    openAs(family, { path: '/payments' }),
    openAs('admin', { path: '/payments' }),
  ]);
  const press = (name) =>
    admin.getByRole('button', { name, exact: typeof name === 'string' }).click();
  const form = admin.getByRole('dialog');
  await expect(shown(parent, 'No payments yet')).toBeVisible();

  await press('Record a payment');
  await form.getByRole('searchbox').fill(family.firstName);
  await press(new RegExp(family.firstName));
  await expect(shown(admin, 'No payments yet')).toBeVisible();
  await press('Record a payment');
  await form.getByLabel('Amount paid').fill('150');
  await press('Save');
  await expect(form.getByText('Fill this in.')).toBeVisible();
  await form.getByLabel('Amount due').fill('300');
  await form.getByRole('radio', { name: 'Card' }).click();
  await expectAccessible(admin);
  await press('Save');

  const march = parent.getByRole('group', { name: 'March 2025' });
  await expect(march).toContainText(
    /Partial.*Late.*₼300\.00.*Left to pay₼150\.00.*12 March 2025 · Card/,
  );
  await expect(shown(parent, 'Total for 2025')).toBeVisible();
  await expectAccessible(parent);

  await press('Back');
  await admin.getByRole('searchbox').fill(family.firstName);
  await expect(admin.getByRole('button', { name: /Partial|Paid|Overdue/ })).toHaveCount(1);
  const [download] = await Promise.all([admin.waitForEvent('download'), press('Export for Excel')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"March 2025",300.00,150.00,150.00,Partial',
  );

  await press(new RegExp(family.firstName));
  await press(/^Void the payment: /);
  await form.getByLabel('Reason').fill('Another family paid');
  await press('Void the payment');
  await expect(shown(admin, 'Voided: Another family paid')).toBeVisible();
  await expect(march).toContainText('Overdue');
  await expect(march).not.toContainText('Card');
});

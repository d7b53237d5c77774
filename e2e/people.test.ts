import type { Page } from '@playwright/test';
import { expect, expectAccessible, shown, test } from './support/fixtures';

const OWN_PASSWORD = 'my-own-password';
const DESK = { width: 1280, height: 800 };

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
const type = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

async function choose(page: Page, field: string, option: string | RegExp) {
  await tap(page, new RegExp(`^${field}:`));
  await page.getByRole('radio', { name: option }).first().click();
}

async function takeSlip(page: Page) {
  const password = await page.getByTestId('slip-temporary').innerText();
  await tap(page, 'Done');
  return password;
}

async function signInFirstTime(page: Page, login: string, password: string) {
  await type(page, 'Login', login);
  await type(page, 'Password', password);
  await tap(page, 'Sign in');
  await expect(shown(page, 'Set your own password')).toBeVisible();
  await type(page, 'New password', OWN_PASSWORD);
  await tap(page, 'Save password');
}

test('2, 11: a new parent sets a password and opens Today, and is signed out once disabled', async ({
  openAs,
}) => {
  const admin = await openAs('admin', { path: '/admin/children' });
  await tap(admin, 'Add a child');
  await type(admin, 'First name', 'Zümrüd');
  await type(admin, 'Last name', 'Sınaqlı');
  await type(admin, 'Date of birth', '3.4.22');
  await choose(admin, 'Branch', /./);
  await tap(admin, 'Save');
  await expect(shown(admin, '3 April 2022')).toBeVisible();

  await tap(admin, 'Enrol in a group');
  await choose(admin, 'Group', /./);
  await type(admin, 'Monthly fee', '350,5');
  await tap(admin, 'Save');
  await expect(shown(admin, '₼350.50 a month')).toBeVisible();

  await tap(admin, 'Link a parent');
  await tap(admin, 'New parent account');
  await type(admin, 'Full name', 'Lalə Sınaqlı');
  await type(admin, 'Login', '(099) 765-43-21');
  await choose(admin, 'Relation', 'Mother');
  await tap(admin, 'Save');
  const password = await takeSlip(admin);
  await expectAccessible(admin);

  const parent = await openAs('guest', { path: '/sign-in' });
  await signInFirstTime(parent, '099 765 43 21', password);
  await expect(parent).toHaveURL(/\/today/);
  await expect(shown(parent, /Zümrüd/)).toBeVisible();
  await parent.goto('/enrolments');
  await expect(shown(parent, 'Start: 12 March 2025')).toBeVisible();

  await tap(admin, /Lalə Sınaqlı/);
  await tap(admin, 'Open the account');
  await tap(admin, 'Disable the account');
  await expect(shown(admin, 'Disable this account?')).toBeVisible();
  await tap(admin, 'Disable the account');
  await expect(shown(parent, /This account is disabled/)).toBeVisible();
  await parent.reload();
  await expect(parent.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(parent.getByText('Zümrüd')).toHaveCount(0);
});

const ROSTER = `Uşaqların siyahısı

SOYAD;AD;DOĞUM TARİXİ;QRUP;AYLIQ ÖDƏNİŞ;VALİDEYNİN ADI;VALİDEYNİN TELEFONU
Rzayeva;Şəms;03.04.2022;Günəş;450;Leyla Rzayeva;050 123 45 67
Rzayev;Əli;14 sentyabr 2020;Günəş;400,50;Rzayeva Leyla;+994501234567`;

async function chooseRoster(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^Choose (a|another) file/);
  await (
    await chooser
  ).setFiles({ name: 'siyahi.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('an empty database reaches a parent’s first day through an import', async ({
  openAs,
  ownServer,
}) => {
  test.slow();
  const server = await ownServer({ command: 'serve' });
  const issued = () => /Temporary password: (\S+)/.exec(server.output())?.[1] ?? '';
  await expect.poll(issued).not.toBe('');
  const admin = await openAs('guest', { server, path: '/sign-in', viewport: DESK });
  await signInFirstTime(admin, 'admin', issued());

  await tap(admin, /Add a branch/);
  await tap(admin, 'New branch');
  await admin.getByRole('textbox', { name: /^Name/ }).first().fill('Nərimanov');
  await admin
    .getByRole('textbox', { name: /^District/ })
    .first()
    .fill('Nərimanov');
  await type(admin, 'Address', 'Təbriz küçəsi 12');
  await type(admin, 'Phone', '012 555 01 00');
  await tap(admin, 'Save');
  await expect(admin).toHaveURL(/catalogue\/./);

  await admin.goto('/home');
  await tap(admin, /Import the children/);
  const download = admin.waitForEvent('download');
  await tap(admin, 'Download the template');
  expect((await download).suggestedFilename()).toBe('roster.xlsx');
  await chooseRoster(admin, ROSTER.replace('03.04.2022', '33.04.2022'));
  await expect(shown(admin, 'Row 4 · Date of birth')).toBeVisible();
  await chooseRoster(admin, ROSTER);
  await expect(shown(admin, 'New groups: Günəş')).toBeVisible();
  await tap(admin, 'Import');
  await expect(shown(admin, 'The roster is imported')).toBeVisible();
  await admin.reload();
  const parentPassword = await takeSlip(admin);
  await expect(shown(admin, 'Are the slips printed?')).toBeVisible();
  await tap(admin, 'Done');

  await tap(admin, /Add the teachers/);
  await tap(admin, 'Add an account');
  await choose(admin, 'Role', 'Teacher');
  await type(admin, 'Full name', 'Sevda Həsənova');
  await type(admin, 'Login', 'Sevda');
  await tap(admin, 'Save');
  const teacherPassword = await takeSlip(admin);
  await expectAccessible(admin);
  await tap(admin, 'Back');
  await tap(admin, /Give each group a teacher/);
  await tap(admin, /Günəş.*No teacher/);
  await tap(admin, /^Teachers:/);
  await admin.getByRole('checkbox', { name: 'Sevda Həsənova' }).click();
  await tap(admin, 'Done');
  await tap(admin, 'Save');
  await expect(admin.getByText('No teacher')).toHaveCount(0);

  const [parent, teacher] = [
    await openAs('guest', { server, path: '/sign-in' }),
    await openAs('guest', { server, path: '/sign-in' }),
  ];
  await signInFirstTime(parent, '0501234567', parentPassword);
  await signInFirstTime(teacher, 'sevda', teacherPassword);
  await tap(teacher, /Check in.*Şəms/);
  await expect(shown(parent, /Şəms/)).toBeVisible();
  await expect(shown(parent, /Arrived/)).toBeVisible();
});

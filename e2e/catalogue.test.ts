import sharp from 'sharp';
import {
  expect,
  expectAccessible,
  PHONE,
  readyForOffline,
  shown,
  SMALL_PHONE,
  test,
} from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).first();
const overflow = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=main] > div > div')]
      .filter((box) => box.checkVisibility({ visibilityProperty: true }))
      .some((box) => box.scrollWidth > box.clientWidth + 1),
  );

const JOURNEYS = [
  {
    language: 'az',
    next: 'Davam et',
    browse: /qonaq/i,
    branch: /^Günəş Nərimanov/,
    picks: [/Kiçik qrup/, /Musiqi/, /avtobusu/, /Loqoped/],
    total: 'Ayda 600,00 ₼',
    call: 'Zəng et',
  },
  {
    language: 'ru',
    next: 'Продолжить',
    browse: /гост/i,
    branch: /^Гюнеш Нариманов/,
    picks: [/Младшая/, /Музыка/, /Развозка/, /Логопед/],
    total: '600,00 ₼ в месяц',
    call: 'Позвонить',
  },
  {
    language: 'en',
    next: 'Continue',
    browse: /Browse as guest/,
    branch: /^Günəş Narimanov/,
    picks: [/Junior/, /Music/, /bus/, /Speech/],
    total: '₼600.00 a month',
    call: 'Call',
  },
];

const AT_EVERY_WIDTH = [SMALL_PHONE, PHONE, { width: 1280, height: 800 }].flatMap((viewport) =>
  JOURNEYS.map((journey) => ({ ...journey, viewport })),
);

for (const { language, viewport, next, browse, branch, picks, total, call } of AT_EVERY_WIDTH) {
  test(`1: a new guest reaches a month's cost and a call link in ${language}, ${viewport.width} wide`, async ({
    openAs,
    server,
  }) => {
    const page = await openAs('newcomer', { language, viewport });
    const odd = [];
    page.on('request', (request) => {
      const elsewhere = request.url().startsWith('http') && !request.url().startsWith(server.url);
      if (elsewhere || request.method() !== 'GET' || request.headers().authorization)
        odd.push(request.url());
    });
    await button(page, next).click();
    await button(page, browse).click();
    await expect(button(page, branch)).toBeVisible();
    await expectAccessible(page);
    await button(page, branch).click();
    for (const name of picks) await page.getByRole('checkbox', { name }).click();
    await expect(shown(page, total)).toBeVisible();
    await expect(page.getByRole('link', { name: call, exact: true })).toHaveAttribute(
      'href',
      'tel:+994125550101',
    );
    const ask = await page.locator('a[href*="?text="]').getAttribute('href');
    expect(decodeURIComponent(ask)).toMatch(/^https:\/\/wa\.me\/.*600[.,]00.*25[.,]00/s);
    await expectAccessible(page);
    expect(await overflow(page)).toBe(false);
    expect(odd).toEqual([]);
  });
}

test('a guest filters, searches, compares, comes back to the same place and reads on offline', async ({
  openAs,
}) => {
  const page = await openAs('guest', { path: '/branches', viewport: SMALL_PHONE });
  await button(page, 'Child’s age').click();
  await page.getByRole('radio', { name: '2', exact: true }).first().click();
  await button(page, 'Done').click();
  await button(page, /^Language$/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await button(page, 'Without “Language”: 3').click();
  await page.getByRole('searchbox').fill('шахмат');
  await expect(shown(page, 'In about 2 years')).toBeVisible();
  await button(page, 'Clear search').click();

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  for (const name of ['Save Günəş Yasamal', 'Save Günəş Khatai'])
    await page.getByRole('checkbox', { name }).click();
  const card = button(page, /^Günəş Khatai/);
  await card.scrollIntoViewIfNeeded();
  const place = await card.boundingBox();
  await card.click();
  await button(page, 'Photo 1 of 2').click();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('dialog').getByText('2 / 2')).toBeVisible();
  await button(page, 'Close').click();
  await page.goBack();
  await expect.poll(() => card.boundingBox()).toEqual(place);
  await expect(page.getByRole('checkbox', { name: 'Open now' })).toBeChecked();

  await button(page, 'Compare').click();
  await expect(page.getByRole('group', { name: 'Günəş Khatai: ₼440.00' })).toContainText('Lowest');
  await expectAccessible(page);

  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.goto('/courses');
  await expect(shown(page, 'Music')).toBeVisible();
  await expect(button(page, /^2\sy$/)).toBeVisible();
  await expect(page.getByText('Chess')).toHaveCount(0);
});

test('an administrator builds a branch with an awkward name, and withdrawing it ends its link', async ({
  openAs,
  apiAs,
}) => {
  const name = `<b>Günəş</b> ${'Çoxuzunad'.repeat(6)} & "dostları" körpələr evi və uşaq bağçası`;
  const admin = await openAs('admin', { path: '/catalogue' });
  const save = async () => {
    await button(admin, /^Save$/).click();
    await expect(admin.getByRole('dialog')).toHaveCount(0);
  };
  await button(admin, 'New branch').click();
  await admin.getByLabel('Name (Azərbaycanca)').fill(name);
  await admin.getByLabel('Address', { exact: true }).fill('Nizami 1');
  await admin.getByLabel('Phone', { exact: true }).fill('(050) 123-45-67');
  await save();
  await expect(button(admin, 'New programme')).toBeVisible();
  const id = admin.url().split('/').pop();
  try {
    const guest = await openAs('newcomer', { path: `/branches/${id}`, viewport: SMALL_PHONE });
    await expect(shown(guest, /has not listed its programmes/)).toBeVisible();
    await expect(guest.getByRole('heading', { name })).toBeVisible();
    expect(await overflow(guest)).toBe(false);

    await button(admin, 'New programme').click();
    await admin.getByLabel('Name (Русский)').fill('Ясли');
    await admin.getByLabel('Monthly price').fill('350,5');
    await save();
    await button(admin, /Opening hours/).click();
    await admin.getByLabel('Wednesday: closes').fill('14.30');
    await admin.getByRole('switch', { name: /Friday/ }).click();
    await save();
    await button(admin, 'Add closed days').click();
    await admin.getByLabel('First day').fill('13.3.25');
    await save();
    const buffer = await sharp({
      create: { width: 60, height: 40, channels: 3, background: 'teal' },
    })
      .png()
      .toBuffer();
    const [chooser] = await Promise.all([
      admin.waitForEvent('filechooser'),
      button(admin, 'Add photos').click(),
    ]);
    await chooser.setFiles({ name: 'yard.png', mimeType: 'image/png', buffer });
    await expect(button(admin, 'Photo 1 of 1')).toBeVisible();
    await expectAccessible(admin);

    await guest.reload();
    await guest.getByRole('checkbox', { name: 'Count in: Ясли' }).click();
    await expect(shown(guest, 'Closed · opens Mon 08:00')).toBeVisible();
    await expect(guest.getByRole('link', { name: /Ask by SMS/ })).toHaveAttribute(
      'href',
      /^sms:\+994501234567.*350\.50/,
    );

    await admin.getByRole('switch', { name: /Shown to guests/ }).click();
    await expect(shown(admin, /^Hidden with its/)).toBeVisible();
    await guest.reload();
    await expect(shown(guest, 'This is no longer listed')).toBeVisible();
  } finally {
    await (await apiAs('admin')).patch(`/branches/${id}`, { active: false });
  }
});

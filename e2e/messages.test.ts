import { randomUUID } from 'node:crypto';
import { photo } from '../server/testing/files';
import { expect, expectAccessible, readyForOffline, shown, test, TODAY } from './support/fixtures';

/** Headless Chromium shows no notifications, so this stands in for the browser's and keeps them. */
async function withNotifications(page, permission) {
  await page.addInitScript((permission) => {
    window.alerts = [];
    window.Notification = class {
      static permission = permission;
      constructor(title, { body }) {
        window.alerts.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, permission);
  const ready = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.reload();
  await ready;
  return () => page.evaluate(() => window.alerts.map(({ title, body }) => `${title} ${body}`));
}

const button = (page, name) => page.getByRole('button', { name });

test('3: a check-in shows on the parent’s Attendance screen, and a push arrives', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const page = await openAs(family, { path: '/attendance' });
  const alerts = await withNotifications(page, 'granted');
  await readyForOffline(page);
  const teacher = await apiAs('teacher');
  await teacher.put(`/children/${family.childId}/attendance/${TODAY}`, {
    status: 'present',
    arrivedAt: '08:40',
  });

  await expect(shown(page, '08:40')).toBeVisible({ timeout: 10_000 });
  await expect.poll(alerts).toEqual([expect.stringMatching(`${family.firstName}.*08:40`)]);
  await page.evaluate(() => window.alerts[0].onclick());
  await expect(page).toHaveURL(/\/today/);
  await expect(button(page, /^Inbox$/)).toBeVisible();
});

test('6: in Russian, menus and announcements are Russian, and one that lacks it is Azerbaijani', async ({
  openAs,
}) => {
  const page = await openAs('parent', { path: '/account' });
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(shown(page, 'Чаты')).toBeVisible();

  await page.goto('/inbox');
  await expect(shown(page, 'Həyət qapısı təmir olunur')).toBeVisible();
  await button(page, /Родительское собрание/).click();
  await expect(shown(page, /В следующую пятницу/)).toBeVisible();
  await expectAccessible(page);
});

test('10: with permission denied, an announcement reaches the Inbox and Settings shows the banner', async ({
  openAs,
  newFamily,
}) => {
  const family = await newFamily();
  const [parent, admin] = await Promise.all([
    openAs(family, { path: '/inbox' }),
    openAs('admin', { path: '/announcements' }),
  ]);
  const alerts = await withNotifications(parent, 'denied');

  await button(admin, 'New announcement').click();
  await admin.getByRole('radio', { name: 'Child' }).click();
  await admin
    .getByRole('textbox', { name: /^Title/ })
    .first()
    .fill('Photo day');
  await admin.getByRole('textbox', { name: /^Text/ }).first().fill('Wear something bright.');
  await button(admin, 'Post').click();
  await expect(shown(admin, 'Choose who the announcement is for.')).toBeVisible();
  await button(admin, /^Child/).click();
  await admin.getByRole('searchbox').fill(family.firstName);
  await button(admin, new RegExp(family.firstName)).click();
  await button(admin, 'Post').click();
  await expect(shown(admin, 'Read by 0 of 1')).toBeVisible();

  await expect(shown(parent, 'Photo day')).toBeVisible();
  await expect(shown(parent, 'Unread: 1')).toBeVisible();
  await expectAccessible(parent);
  await button(parent, 'Mark all read').click();
  await expect(button(parent, 'Mark all read')).toBeHidden();
  expect(await alerts()).toEqual([]);

  await parent.goto('/account');
  await expect(shown(parent, 'Notifications are off on this device')).toBeVisible();
  const saved = parent.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await parent.getByRole('switch', { name: 'Payments' }).click();
  await saved;
  await parent.reload();
  await expect(parent.getByRole('switch', { name: 'Payments' })).not.toBeChecked();
});

test('a parent and a teacher talk: typing, receipts, a photo, and both ways across a lost connection', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const [parent, teacher] = await Promise.all([
    openAs(family, { path: '/new-message' }),
    openAs('teacher', { path: '/messages' }),
  ]);
  const box = (page) => page.getByRole('textbox', { name: 'Message' });
  const say = async (page, text) => {
    await box(page).fill(text);
    await button(page, /^Send$/).click();
  };

  await button(parent, /Sevda Həsənova/).click();
  await say(parent, 'Good morning');
  await expect(shown(parent, /^Sent$/)).toBeVisible();
  await button(teacher, new RegExp(`Good morning.*${family.firstName}.*New: 1`)).click();
  await expect(shown(parent, /^Read$/)).toBeVisible();
  await box(teacher).fill('Hel');
  await expect(shown(parent, 'Sevda Həsənova is typing…')).toBeVisible();

  const chooser = teacher.waitForEvent('filechooser');
  await button(teacher, 'Send a photo').click();
  await button(teacher, 'Choose from the gallery').click();
  const buffer = await photo({ width: 64, height: 48, format: 'png' });
  await (await chooser).setFiles({ name: 'drawing.png', mimeType: 'image/png', buffer });
  await expect(button(parent, 'Open photo').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expectAccessible(parent);

  await readyForOffline(parent);
  await parent.context().setOffline(true);
  await expect(shown(parent, 'No connection')).toBeVisible();
  await say(parent, 'First offline');
  await say(parent, 'Second offline');
  await say(teacher, 'While you were away');
  await expect(shown(teacher, /^Sent$/)).toBeVisible();
  await parent.context().setOffline(false);
  await expect(shown(teacher, 'Second offline')).toBeVisible();
  await expect(shown(parent, 'While you were away')).toBeVisible();
  await expect(parent.getByText('First offline').filter({ visible: true })).toHaveCount(1);

  const api = await apiAs('teacher');
  const path = `/conversations/${parent.url().split('/').pop()}/messages`;
  const texts = (await api.get(path)).items.map(({ text }) => text).reverse();
  expect(texts).toEqual([
    'Good morning',
    '',
    'While you were away',
    'First offline',
    'Second offline',
  ]);

  // More than a page is missed, and the start is still there to scroll to.
  await parent.goto('/sections');
  for (let number = 1; number <= 60; number++)
    await api.post(path, { clientId: randomUUID(), text: `Line ${number}` });
  await parent.goBack();
  await expect(shown(parent, 'Line 60')).toBeInViewport();
  await parent.mouse.move(200, 400);
  await expect(async () => {
    await parent.mouse.wheel(0, -2000);
    await expect(parent.getByText('Good morning').filter({ visible: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});

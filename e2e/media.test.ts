import { heic, photo, video } from '../server/testing/files';
import { expect, expectAccessible, shown, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const thumbnails = (page) => button(page, /^(Photo|Video),/);

async function choose(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles(files);
}

const jpeg = async (name, options = {}) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await photo(options),
});

test('9: three photos tagged to a child reach that parent and no other', async ({
  openAs,
  newFamily,
}) => {
  const [family, other] = [await newFamily(), await newFamily()];
  const parent = await openAs(family, { path: '/albums' });
  await expect(shown(parent, 'No photos yet')).toBeVisible();

  const teacher = await openAs('teacher', { path: '/groups' });
  await button(teacher, /^Photo$/).click();
  await choose(teacher, [
    await jpeg('one.jpg', { width: 1200, height: 900 }),
    await jpeg('two.jpg', { orientation: 6 }),
    { name: 'three.heic', mimeType: 'image/heic', buffer: heic() },
  ]);
  await button(teacher, /^Album/).click();
  await teacher.getByRole('radio', { name: 'New album' }).click();
  await teacher.getByLabel('Name').fill('Novruz');
  await button(teacher, 'Save').click();
  await expect(teacher.getByRole('dialog')).toBeHidden();
  await button(teacher, 'Upload (3)').click();
  await expect(shown(teacher, 'Only staff will see these')).toBeVisible();
  await button(teacher, 'Tag children').click();
  await teacher.getByRole('checkbox', { name: family.firstName }).click();
  await expectAccessible(teacher);
  await button(teacher, 'Upload (3)').click();
  await expect(thumbnails(teacher)).toHaveCount(3, { timeout: 20_000 });

  await expect(button(parent, /^Novruz, 3 items/)).toBeVisible();
  await expectAccessible(parent);
  await button(parent, /^Novruz/).click();
  await thumbnails(parent).nth(1).click();
  const picture = (number) => parent.getByRole('img', { name: `Photo ${number} of 3` });
  await expect(picture(2)).toHaveJSProperty('naturalHeight', 80);
  await expectAccessible(parent);

  await parent.mouse.move(340, 400);
  await parent.mouse.down();
  await parent.mouse.move(60, 400, { steps: 6 });
  await parent.mouse.up();
  await expect(picture(3)).toHaveJSProperty('naturalWidth', 1200);
  const frame = async () => Math.round((await picture(3).boundingBox()).width);
  await expect.poll(async () => Math.round((await picture(3).boundingBox()).x)).toBe(0);
  await parent.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(frame).toBe(975);
  const download = parent.waitForEvent('download');
  await button(parent, 'Save').click();
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);

  const stranger = await openAs(other, { path: '/albums' });
  await expect(shown(stranger, 'No photos yet')).toBeVisible();
  await stranger.goto(parent.url().split('?')[0]);
  await expect(shown(stranger, 'no longer open to you')).toBeVisible();

  await thumbnails(teacher).first().click();
  await button(teacher, 'Tags').click();
  await teacher.getByRole('checkbox', { name: family.firstName }).click();
  await teacher.getByRole('dialog', { name: 'Tags' }).getByRole('button', { name: 'Save' }).click();
  await expect(shown(parent, 'Photo 2 of 2')).toBeVisible();
});

test('a video waits for Wi-Fi, a failed photo waits for a retry, and the parent plays by ranges', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const api = await apiAs('teacher');
  const album = await api.post('/albums', { title: 'Concert', childId: family.childId });
  const teacher = await openAs('teacher', { path: `/albums/${album.id}` });
  await button(teacher, 'Add photos').click();
  await choose(teacher, [
    await jpeg('bow.jpg'),
    { name: 'song.mov', mimeType: 'video/quicktime', buffer: await video({ mov: true }) },
    { name: 'long.mp4', mimeType: 'video/mp4', buffer: await video({ seconds: 62 }) },
  ]);
  await expect(shown(teacher, 'long.mp4: A video can be 60 seconds at most.')).toBeVisible();
  await button(teacher, 'OK').click();
  await teacher.route('**/api/media', (route) => route.abort(), { times: 1 });
  await button(teacher, 'Upload (2)').click();
  await expect(shown(teacher, 'Waiting for Wi-Fi')).toBeVisible();
  await expect(shown(teacher, /^Not uploaded/)).toBeVisible();
  await expectAccessible(teacher);
  await button(teacher, 'Try again: bow.jpg').click();
  await button(teacher, 'Send now: song.mov').click();
  await expect(thumbnails(teacher)).toHaveCount(2, { timeout: 20_000 });

  await button(teacher, 'Rename album').click();
  await teacher.getByRole('textbox', { name: 'Name' }).fill('Spring concert');
  await button(teacher, 'Save').click();
  await expect(teacher.getByRole('heading', { name: 'Spring concert' })).toBeVisible();

  const parent = await openAs(family, { path: `/albums/${album.id}` });
  const ranged = parent.waitForResponse((response) => response.status() === 206);
  await button(parent, /^Video,/).click();
  const address = (await ranged).url();
  await expect(parent.locator('video')).toHaveJSProperty('videoWidth', 64);
  expect((await fetch(address)).status).toBe(401);

  await button(teacher, /^Video,/).click();
  await button(teacher, 'Delete').click();
  await button(teacher, 'Delete').last().click();
  await expect(shown(parent, 'Photo 1 of 1')).toBeVisible();
});

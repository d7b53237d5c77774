import type { Page } from '@playwright/test';
import { DRAWINGS } from '../../server/demo/drawings';
import { video } from '../../server/testing/files';
import sharp from 'sharp';
import type { Api } from '../support/api';
import type { Shot } from '../support/shots';

async function firstAlbum({ get, me }: Api) {
  const [child, group] = [me.children[0], me.groups[0]];
  const { items } = await get(
    child ? `/children/${child.id}/albums` : `/groups/${group?.id}/albums`,
  );
  return `/albums/${items[0].id}`;
}

const press = (page: Page, name: RegExp) => page.getByRole('button', { name }).last().click();

async function openViewer(page: Page) {
  await press(page, /^(Photo|Şəkil|Фото),/);
  await page.getByRole('dialog').waitFor();
}

async function pick(page: Page, buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^(Gallery|Qalereya|Галерея)$/);
  await (
    await chooser
  ).setFiles([
    ...buffers.map((buffer, at) => ({ name: `IMG_040${at}.png`, mimeType: 'image/png', buffer })),
    { name: 'IMG_0412.mp4', mimeType: 'video/mp4', buffer: await video() },
  ]);
  await page.getByRole('checkbox').first().click();
}

const pickDrawings = async (page: Page) =>
  pick(
    page,
    await Promise.all(DRAWINGS.slice(0, 3).map((svg) => sharp(Buffer.from(svg)).png().toBuffer())),
  );

export default [
  { name: 'albums', as: 'parent', path: '/albums' },
  { name: 'album', as: 'parent', path: firstAlbum },
  { name: 'viewer', as: 'parent', path: firstAlbum, prepare: openViewer },
  { name: 'group-albums', as: 'teacher', path: '/albums' },
  { name: 'group-album', as: 'teacher', path: firstAlbum },
  { name: 'staff-viewer', as: 'teacher', path: firstAlbum, prepare: openViewer },
  { name: 'upload', as: 'teacher', path: '/upload' },
  { name: 'upload-picked', as: 'teacher', path: '/upload', prepare: pickDrawings },
  {
    name: 'upload-stopped',
    as: 'teacher',
    path: '/upload',
    async prepare(page) {
      await pick(page, [Buffer.from('not a picture')]);
      await press(page, /^(Upload|Yüklə|Загрузить) \(/);
      await page.getByText('JPEG, PNG').waitFor();
    },
  },
] satisfies Shot[];

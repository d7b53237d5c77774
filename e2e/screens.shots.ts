import type { Page } from '@playwright/test';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { LANGUAGES } from '../contract/rules/language';
import { PHONE, SMALL_PHONE, test } from './support/fixtures';
import type { Shot } from './support/shots';

const AREAS = path.join(import.meta.dirname, 'screens');
const OUT = path.join(import.meta.dirname, '../screens');
const TALLEST = 2600;
const GAP = 16;

/** Pages scroll inside themselves, so the window grows until all of one shows. */
async function picture(page: Page, size: typeof PHONE, file: string) {
  await page.setViewportSize(size);
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((box) => box.checkVisibility({ visibilityProperty: true }))
        .filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowY))
        .map((box) => box.scrollHeight - box.clientHeight),
    ),
  );
  const height = Math.min(size.height + hidden, TALLEST);
  await page.setViewportSize({ width: size.width, height });
  await page.waitForTimeout(200);
  return { input: await page.screenshot({ path: file }), width: size.width, height };
}

async function sideBySide(pictures: Awaited<ReturnType<typeof picture>>[], file: string) {
  let width = 0;
  const placed = pictures.map(({ input, width: own }) => {
    width += own + GAP;
    return { input, top: 0, left: width - own - GAP };
  });
  const height = Math.max(...pictures.map((one) => one.height));
  await sharp({ create: { width, height, channels: 3, background: '#9CA3AF' } })
    .composite(placed)
    .toFile(file);
}

for (const file of await readdir(AREAS)) {
  const area = path.parse(file).name;
  const shots: Shot[] = (await import(`./screens/${file}`)).default;
  for (const { name, as, path: address, prepare } of shots) {
    test(`${area}/${name}`, async ({ openAs, apiAs }) => {
      const login = as === 'guest' || as === 'newcomer' ? 'admin' : as;
      const start = typeof address === 'string' ? address : await address(await apiAs(login));
      const folder = path.join(OUT, area);
      await mkdir(folder, { recursive: true });
      const pictures = [];
      for (const language of LANGUAGES) {
        const page = await openAs(as, { language, path: start });
        await page.getByRole('heading').first().waitFor();
        await prepare?.(page, language);
        await page.waitForLoadState('networkidle');
        for (const size of language === 'en' ? [PHONE] : [PHONE, SMALL_PHONE]) {
          const single = path.join(folder, name, `${language}-${size.width}.png`);
          pictures.push(await picture(page, size, single));
        }
        await page.close();
      }
      await sideBySide(pictures, path.join(folder, `${name}.png`));
    });
  }
}

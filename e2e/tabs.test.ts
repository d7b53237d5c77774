import { expect, readyForOffline, shown, test } from './support/fixtures';

test('notes written offline in two tabs both outlive a restart', async ({
  openAs,
  apiAs,
  newFamily,
}) => {
  const family = await newFamily();
  const path = `/notes?childId=${family.childId}`;
  const first = await openAs(family, { path });
  const second = await first.context().newPage();
  await second.goto(path);
  await Promise.all([first, second].map(readyForOffline));
  await first.context().setOffline(true);
  for (const [page, text] of [
    [first, 'From one tab'],
    [second, 'From another'],
  ]) {
    await page.getByLabel('Write a note').fill(text);
    await page.getByRole('button', { name: 'Send' }).click();
    await expect(shown(page, text)).toBeVisible();
  }
  await first.close();
  await second.reload();
  await second.context().setOffline(false);

  const teacher = await apiAs('teacher');
  const delivered = async () => (await teacher.get(`/children/${family.childId}/notes`)).items;
  await expect.poll(delivered).toMatchObject([{ text: 'From another' }, { text: 'From one tab' }]);
});

import type { Page } from '@playwright/test';
import type { Api } from '../support/api';
import type { Shot } from '../support/shots';

const inGroup = (path: string) => (api: Api) => `/groups/${api.me.groups[0]?.id}/${path}`;

async function aylinsDay(api: Api) {
  const { children } = await api.get(`/groups/${api.me.groups[0]?.id}/roster/today`);
  const aylin = children.find(({ lastName }: { lastName: string }) => lastName === 'Əliyeva');
  return `/children/${aylin.id}/day`;
}

const press = (name: RegExp) => (page: Page) => page.getByRole('button', { name }).first().click();

const loaded = (page: Page) => page.getByText('Aylin Əliyeva').first().waitFor();

export default [
  { name: 'roster', as: 'teacher', path: '/groups', prepare: loaded },
  { name: 'roster-admin', as: 'admin', path: '/roster' },
  { name: 'check-out', as: 'teacher', path: '/groups', prepare: press(/^(Out|Getdi|Уход): /) },
  {
    name: 'meal',
    as: 'teacher',
    path: inGroup('care/meal'),
    async prepare(page) {
      await page.getByRole('radio').nth(2).click();
      await page.getByRole('radio').nth(5).click();
    },
  },
  { name: 'mood', as: 'teacher', path: inGroup('care/mood'), prepare: loaded },
  { name: 'toilet', as: 'teacher', path: inGroup('care/toilet'), prepare: loaded },
  { name: 'naps', as: 'teacher', path: inGroup('naps'), prepare: loaded },
  { name: 'child', as: 'teacher', path: aylinsDay },
  { name: 'times', as: 'teacher', path: aylinsDay, prepare: press(/^(Times and|Vaxt və|Время и)/) },
  { name: 'correction', as: 'teacher', path: aylinsDay, prepare: press(/Lunch|Nahar|Обед/) },
] satisfies Shot[];

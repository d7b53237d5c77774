import type { Page } from '@playwright/test';
import type { Catalogue } from '../../contract/api/catalogue';
import type { Api } from '../support/api';
import type { Shot } from '../support/shots';

const at = (address: (branches: Catalogue['branches']) => string) => async (api: Api) =>
  address((await api.get('/catalogue')).branches);
const firstBranch = at(([branch]) => `/branches/${branch?.id}`);
const editor = at(([branch]) => `/catalogue/${branch?.id}`);
const press = (name: RegExp) => (page: Page) => page.getByRole('button', { name }).first().click();
const openAge = press(/Child’s age|Uşağın yaşı|Возраст ребёнка/);

async function giveAge(page: Page) {
  await openAge(page);
  await page.getByRole('radio', { name: '2', exact: true }).first().click();
  await page.getByRole('radio', { name: '6', exact: true }).last().click();
  await page.keyboard.press('Escape');
}

async function tick(page: Page) {
  await giveAge(page);
  for (const name of [
    /Junior|Kiçik|Младшая/,
    /Music|Musiqi|Музыка/,
    /Speech|Loqoped|Логопед/,
    /Birthday|Ad günü|рождения/,
  ]) {
    await page.getByRole('checkbox', { name }).click();
  }
}

export default [
  { name: 'branches', as: 'guest', path: '/branches' },
  { name: 'age', as: 'guest', path: '/branches', prepare: openAge },
  {
    name: 'search',
    as: 'guest',
    path: '/branches',
    prepare: (page) => page.getByRole('searchbox').fill('sa'),
  },
  { name: 'branch', as: 'guest', path: firstBranch, prepare: tick },
  {
    name: 'estimate',
    as: 'guest',
    path: firstBranch,
    async prepare(page) {
      await tick(page);
      await press(/ \+ /)(page);
    },
  },
  { name: 'courses', as: 'guest', path: '/courses' },
  {
    name: 'course',
    as: 'guest',
    path: at(([branch]) => `/courses/${branch?.courses[1]?.id}`),
    prepare: giveAge,
  },
  { name: 'service', as: 'guest', path: at(([branch]) => `/services/${branch?.services[0]?.id}`) },
  {
    name: 'compare',
    as: 'guest',
    path: at((all) => `/compare?ids=${all.map(({ id }) => id)}`),
    prepare: giveAge,
  },
  { name: 'contacts', as: 'guest', path: '/contacts' },
  { name: 'withdrawn', as: 'guest', path: '/branches/gone' },
  { name: 'services', as: 'parent', path: '/services' },
  { name: 'admin', as: 'admin', path: '/catalogue' },
  { name: 'admin-branch', as: 'admin', path: editor },
  {
    name: 'admin-hours',
    as: 'admin',
    path: editor,
    prepare: press(/Opening hours|İş saatları|Часы работы/),
  },
  { name: 'admin-programme', as: 'admin', path: editor, prepare: press(/Nursery|Körpələr|Ясли/) },
] satisfies Shot[];

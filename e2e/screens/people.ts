import type { Page } from '@playwright/test';
import type { Api } from '../support/api';
import type { Shot } from '../support/shots';

const childPath = async (api: Api) => `/admin/children/${(await api.get('/children')).items[1].id}`;
const tap = (name: RegExp) => (page: Page) => page.getByRole('button', { name }).first().click();

const ROSTER = `Ad;Soyad;Doğum tarixi;Filial;Qrup;Aylıq ödəniş;Valideynin adı;Valideynin telefonu
Şəms;Rzayeva;03.04.2022;Nərimanov;Kəpənəklər;450;Leyla Rzayeva;051 700 10 10
Əli;Vəliyev;14.09.2021;Nərimanov;Kəpənəklər;450;Rauf Vəliyev;051 700 20 20
Nur;Kərimova;23.01.2021;Nərimanov;Kəpənəklər;450;Aysel Kərimova;051 700 20 20`;

async function chooseRoster(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await tap(/Choose a file|Fayl seç|Выбрать файл/)(page);
  await (
    await chooser
  ).setFiles({ name: 'siyahi.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER) });
  await page.getByText('Şəms Rzayeva').waitFor();
}

export default [
  { name: 'home', as: 'admin', path: '/home' },
  { name: 'children', as: 'admin', path: '/admin/children' },
  { name: 'child', as: 'admin', path: childPath },
  { name: 'enrol', as: 'admin', path: childPath, prepare: tap(/in a group|Qrupa yaz|в группу/) },
  { name: 'groups', as: 'admin', path: '/admin/groups' },
  { name: 'accounts', as: 'admin', path: '/admin/accounts' },
  { name: 'account', as: 'admin', path: '/admin/accounts', prepare: tap(/ · parent/) },
  { name: 'import', as: 'admin', path: '/admin/import', prepare: chooseRoster },
  { name: 'enrolments', as: 'parent', path: '/enrolments' },
] satisfies Shot[];

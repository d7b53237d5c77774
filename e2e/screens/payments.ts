import type { Shot } from '../support/shots';

const firstChild = async (api) =>
  `/payments/${(await api.get('/charges?month=2025-03&search=Aylin Əliyeva')).items[0].id}`;
const press = (name) => (page) => page.getByRole('button', { name }).first().click();

export default [
  { name: 'parent', as: 'parent', path: '/payments' },
  { name: 'month', as: 'admin', path: '/payments' },
  { name: 'child', as: 'admin', path: firstChild },
  {
    name: 'record',
    as: 'admin',
    path: firstChild,
    prepare: press(/^(Record a payment|Ödənişi qeyd et|Внести платёж)$/),
  },
  { name: 'charge', as: 'admin', path: firstChild, prepare: press(/Set a month|təyin et|Задать/) },
] satisfies Shot[];

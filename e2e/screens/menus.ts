import type { Shot } from '../support/shots';

export default [
  { name: 'parent', as: 'parent', path: '/menu' },
  { name: 'week', as: 'admin', path: '/menu' },
  {
    name: 'day',
    as: 'admin',
    path: '/menu',
    prepare: (page) => page.getByRole('button', { name: /, 12 / }).click(),
  },
] satisfies Shot[];

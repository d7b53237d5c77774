import type { Shot } from '../support/shots';

export default [
  { name: 'calendar', as: 'parent', path: '/calendar' },
  { name: 'calendar-teacher', as: 'teacher', path: '/calendar' },
  {
    name: 'detail',
    as: 'parent',
    path: async (api) =>
      `/events/${(await api.get(`/children/${api.me.children[0].id}/events`)).items[0].id}`,
  },
  { name: 'list', as: 'admin', path: '/events' },
  {
    name: 'form',
    as: 'admin',
    path: '/events',
    prepare: (page) =>
      page
        .getByRole('button', { name: /\d\d:\d\d/ })
        .first()
        .click(),
  },
] satisfies Shot[];

import type { Shot } from '../support/shots';

export default [
  { name: 'language', as: 'newcomer', path: '/' },
  { name: 'welcome', as: 'guest', path: '/' },
  { name: 'sign-in', as: 'guest', path: '/sign-in' },
  { name: 'sections-parent', as: 'parent', path: '/sections' },
  { name: 'sections-teacher', as: 'teacher', path: '/sections' },
  { name: 'sections-admin', as: 'admin', path: '/sections' },
  { name: 'settings', as: 'parent', path: '/account' },
  { name: 'change-password', as: 'parent', path: '/account/password' },
] satisfies Shot[];

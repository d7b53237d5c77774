import type { Api } from '../support/api';
import type { Shot } from '../support/shots';

const first = (list: string, screen: string) => async (api: Api) =>
  `${screen}/${(await api.get(list)).items[0].id}`;

export default [
  { name: 'inbox', as: 'parent', path: '/inbox' },
  { name: 'conversations', as: 'parent', path: '/messages' },
  { name: 'conversations-teacher', as: 'teacher', path: '/messages' },
  { name: 'conversations-empty', as: 'parent2', path: '/messages' },
  { name: 'contacts', as: 'parent', path: '/new-message' },
  { name: 'contacts-teacher', as: 'teacher', path: '/new-message' },
  { name: 'conversation', as: 'parent', path: first('/conversations', '/messages') },
  { name: 'announcements', as: 'admin', path: '/announcements' },
  { name: 'announcement', as: 'admin', path: first('/announcements', '/announcements') },
  { name: 'announce', as: 'admin', path: '/announce' },
  { name: 'announce-to-group', as: 'teacher', path: '/announce-to-group' },
] satisfies Shot[];

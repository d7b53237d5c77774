import type { Api } from '../support/api';
import type { Shot } from '../support/shots';

const firstOf = async (api: Api, path: string) => (await api.get(path)).items[0].id;
const childOf = async (api: Api) => (await api.get('/me')).children[0].id;
const groupOf = async (api: Api) => (await api.get('/me')).groups[0].id;

export default [
  { name: 'homework', as: 'parent', path: '/homework' },
  {
    name: 'task',
    as: 'parent',
    path: async (api) =>
      `/homework/${await firstOf(api, `/children/${await childOf(api)}/homework`)}`,
  },
  { name: 'grades', as: 'parent', path: '/grades' },
  {
    name: 'subject',
    as: 'parent',
    path: async (api) =>
      `/grades/${await firstOf(api, `/children/${await childOf(api)}/subjects`)}`,
  },
  {
    name: 'group-homework',
    as: 'teacher',
    path: async (api) => `/groups/${await groupOf(api)}/homework`,
  },
  {
    name: 'progress',
    as: 'teacher',
    path: async (api) =>
      `/homework/${await firstOf(api, `/groups/${await groupOf(api)}/homework`)}/progress`,
  },
  {
    name: 'group-grades',
    as: 'teacher',
    path: async (api) => `/groups/${await groupOf(api)}/grades`,
  },
  { name: 'subjects', as: 'admin', path: '/admin/subjects' },
] satisfies Shot[];

import type { Choices } from '@kp/contract/api/people';
import { useRouteQuery } from './routes';

const NONE: Choices = { branches: [], teachers: [], groups: [], courses: [] };

/** Read again whenever a screen or form opens, so that a new branch or group is there to choose. */
export const useChoicesQuery = () => useRouteQuery('GET /console/choices', {}, { staleTime: 0 });

export const useChoices = () => useChoicesQuery().data ?? NONE;

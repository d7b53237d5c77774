import { useRouteQuery } from './routes';

export const useIsDemo = () =>
  useRouteQuery('GET /health', {}, { staleTime: Infinity, meta: { stored: false } }).data?.demo ??
  false;

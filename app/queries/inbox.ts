import { useRouteQuery } from './routes';

export const useUnreadCount = () => useRouteQuery('GET /notifications/unread').data?.unreadCount;

import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { notificationsApi } from '../../store/notifications/api.js';

export function useNotifications() {
  const query = useCachedQuery(notificationsApi.endpoints.getNotifications);
  const unreadIds = (query.data ?? []).filter(({ read }) => !read).map(({ id }) => id);
  return { query, unreadIds };
}

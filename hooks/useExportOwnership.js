import { getShop } from '../store/rewards/api.js';
import { useCachedQuery } from './useCachedQuery.js';

/** Returns a query result whose `data` is whether the member owns the export service. It is known offline. */
export function useExportOwnership() {
  const query = useCachedQuery(getShop);
  return { ...query, data: query.data?.items.some(({ kind, isOwned }) => kind === 'exportService' && isOwned) };
}

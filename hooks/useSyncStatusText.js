import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSyncState } from '../store/sync/slice.js';
import { useFormatters } from './useFormatters.js';

const MINUTE_MS = 60_000;

/** Returns a member's sync state in a few words, such as "Synced just now". */
export function useSyncStatusText() {
  const { t } = useTranslation('sync');
  const { formatNumber, formatTimeAgo } = useFormatters();
  const { status, pendingCount, lastSyncedAt } = useSelector(selectSyncState);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (pendingCount > 0 && !['syncing', 'expired'].includes(status)) {
    return t('unsyncedChanges', { count: pendingCount, countText: formatNumber(pendingCount) });
  }
  if (status === 'synced' && nowMs - Date.parse(lastSyncedAt) >= MINUTE_MS) {
    return t('syncedAgo', { timeAgo: formatTimeAgo(lastSyncedAt) });
  }
  return t(`status.${status}`);
}

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useErrorTranslator } from '../../hooks/useErrorTranslator.js';
import { useSyncStatusText } from '../../hooks/useSyncStatusText.js';
import { selectSyncError, selectSyncState } from '../../store/sync/slice.js';
import { syncNow } from '../../store/sync/thunks.js';
import { ListGroup } from '../ListGroup.js';
import { ListRow } from '../ListRow.js';
import { RejectedRecordsBanner } from './RejectedRecordsBanner.js';

const APPEARANCES_BY_STATUS = {
  synced: { icon: 'cloud-done-outline', tone: 'green', canSync: true },
  pending: { icon: 'cloud-upload-outline', tone: 'accent', canSync: true },
  syncing: { icon: 'sync-outline', tone: 'accent', canSync: false },
  offline: { icon: 'cloud-offline-outline', tone: 'orange', canSync: false },
  expired: { icon: 'key-outline', tone: 'orange', canSync: false },
  error: { icon: 'alert-circle-outline', tone: 'red', canSync: true },
};

/** A member's sync state with its explanation, a "Sync now" row, and any rejected records. */
export function SyncStatusGroup() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const translateError = useErrorTranslator();
  const statusText = useSyncStatusText();
  const { status } = useSelector(selectSyncState);
  const error = useSelector(selectSyncError);
  if (status === 'off') return null;

  const { icon, tone, canSync } = APPEARANCES_BY_STATUS[status];
  const explanation = status === 'error' ? translateError(error.code) : t(`explanation.${status}`);
  return (
    <>
      <ListGroup>
        <ListRow icon={icon} tone={tone} title={statusText} subtitle={explanation} aria-live="polite" />
        <ListRow
          icon="refresh-outline"
          tone="neutral"
          title={t('syncNow')}
          hasChevron={false}
          isDisabled={!canSync}
          onPress={() => dispatch(syncNow())}
        />
      </ListGroup>
      <RejectedRecordsBanner />
    </>
  );
}

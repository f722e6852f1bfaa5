import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { useToast } from '../../hooks/useToast.js';
import { signOut } from '../../store/session/thunks.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { syncNow } from '../../store/sync/thunks.js';
import { useAsyncAction } from './useAsyncAction.js';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { showMessage } = useToast();
  const { pendingCount } = useSelector(selectSyncState);
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmSignOut, isSigningOut] = useAsyncAction(async () => {
    await dispatch(signOut());
    showMessage(t('signOut.done'));
  });

  function openDialog() {
    // The dialog follows the sync queue, so its warning disappears when this sync succeeds.
    dispatch(syncNow());
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow icon="log-out-outline" title={t('signOut.title')} hasChevron={false} onPress={openDialog} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={pendingCount > 0 ? t('signOut.unsentTitle', { count: pendingCount }) : t('signOut.question')}
        message={t(pendingCount > 0 ? 'signOut.unsentMessage' : 'signOut.message')}
        confirmLabel={t(pendingCount > 0 ? 'signOut.confirmUnsent' : 'signOut.confirm')}
        isLoading={isSigningOut}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

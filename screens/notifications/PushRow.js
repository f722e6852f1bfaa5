import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useToast } from '../../hooks/useToast.js';
import { selectUser } from '../../store/session/slice.js';
import { updateUser } from '../../store/session/thunks.js';
import { PermissionBanner } from './PermissionBanner.js';

export function PushRow() {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const savedValue = useSelector((state) => Boolean(selectUser(state)?.pushEnabled));
  const [pendingValue, setPendingValue] = useState(null);

  async function savePushSetting(pushEnabled) {
    setPendingValue(pushEnabled);
    await dispatch(updateUser({ pushEnabled })).catch(showError);
    setPendingValue(null);
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('push')}
        isOn={pendingValue ?? savedValue}
        isDisabled={pendingValue !== null}
        onChange={savePushSetting}
      />
      {savedValue && <PermissionBanner />}
    </>
  );
}

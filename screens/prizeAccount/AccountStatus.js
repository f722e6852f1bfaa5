import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Text } from '../../components/Text.js';
import { useToast } from '../../hooks/useToast.js';
import { selectIsOnline } from '../../store/network.js';
import { confirmPrizeAccount, deletePrizeAccount } from '../../store/prizeAccount/thunks.js';
import { AccountCard } from './AccountCard.js';

export function AccountStatus({ account, onEdit, onOpenPage }) {
  const { t } = useTranslation('prizeAccount');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const [isSaving, setIsSaving] = useState(false);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const isDisabled = !isOnline || isSaving;

  async function saveChange(action) {
    setIsSaving(true);
    await dispatch(action).catch(showError);
    setIsSaving(false);
    setIsRemovalVisible(false);
  }

  return (
    <>
      <OfflineBanner message={t('offline')} />
      <AccountCard account={account} />
      {account.status === 'pending' && (
        <Card>
          <Text role="heading" variant="title">
            {t('outcome.title')}
          </Text>
          <Text variant="footnote" color="secondary">
            {t('outcome.message')}
          </Text>
          <Button
            label={t('outcome.active')}
            isDisabled={isDisabled}
            onPress={() => saveChange(confirmPrizeAccount('active'))}
          />
          <Button
            variant="secondary"
            label={t('outcome.rejected')}
            isDisabled={isDisabled}
            onPress={() => saveChange(confirmPrizeAccount('rejected'))}
          />
        </Card>
      )}
      {account.status === 'active' && <Banner icon="notifications-outline" message={t('activeNotice')} />}
      {account.status === 'rejected' && <Banner tone="red" icon="alert-circle-outline" message={t('rejectedNotice')} />}
      <ListGroup>
        <ListRow icon="open-outline" title={t('openPage')} isDisabled={isDisabled} onPress={onOpenPage} />
        <ListRow icon="create-outline" title={t('change')} isDisabled={isDisabled} onPress={onEdit} />
        <ListRow
          icon="trash-outline"
          title={t('removal.action')}
          isDestructive
          isDisabled={isDisabled}
          hasChevron={false}
          onPress={() => setIsRemovalVisible(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isRemovalVisible}
        title={t('removal.title')}
        message={t('removal.message')}
        confirmLabel={t('removal.confirm')}
        isLoading={isSaving}
        onConfirm={() => saveChange(deletePrizeAccount())}
        onCancel={() => setIsRemovalVisible(false)}
      />
    </>
  );
}

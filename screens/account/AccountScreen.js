import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { ExpiredSessionBanner } from '../../components/sync/ExpiredSessionBanner.js';
import { SyncStatusGroup } from '../../components/sync/SyncStatusGroup.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectUser } from '../../store/session/slice.js';
import { AccountGate } from './AccountGate.js';
import { ProfileCard } from './ProfileCard.js';
import { RenameSheet } from './RenameSheet.js';
import { useGuestInvoiceCount } from './useGuestInvoiceCount.js';

function MemberAccount() {
  const { t } = useTranslation('account');
  const { formatTimestampDate } = useFormatters();
  const user = useSelector(selectUser);
  const guestInvoiceCount = useGuestInvoiceCount();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen title={t('title')}>
      <ProfileCard title={user.displayName} caption={user.email} />
      <ExpiredSessionBanner />
      <SectionHeader title={t('sections.backup')} />
      <SyncStatusGroup />
      {guestInvoiceCount > 0 && (
        <Banner
          icon="phone-portrait-outline"
          message={t('guestInvoices.banner', { count: guestInvoiceCount })}
          action={{ label: t('guestInvoices.open'), onPress: () => router.navigate('/guest-invoices') }}
        />
      )}
      <SectionHeader title={t('sections.profile')} />
      <ListGroup>
        <ListRow icon="create-outline" title={t('rename')} onPress={() => setIsRenaming(true)} />
        <ListRow
          icon="lock-closed-outline"
          title={t('changePassword.title')}
          onPress={() => router.navigate('/change-password')}
        />
        <ListRow icon="calendar-outline" title={t('joinDate')} value={formatTimestampDate(user.createdAt)} />
      </ListGroup>
      <ListGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('deletion.member.title')}
          onPress={() => router.navigate('/delete-data')}
        />
      </ListGroup>
      <RenameSheet isVisible={isRenaming} displayName={user.displayName} onClose={() => setIsRenaming(false)} />
    </Screen>
  );
}

export function AccountScreen() {
  const { t } = useTranslation('account');
  return (
    <AccountGate isUsableOffline title={t('title')}>
      <MemberAccount />
    </AccountGate>
  );
}

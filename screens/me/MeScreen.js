import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { selectIsMember } from '../../store/session/slice.js';
import { AccountCard } from '../account/AccountCard.js';
import { SignOutRow } from '../account/SignOutRow.js';
import { NotificationsButton } from '../notifications/NotificationsButton.js';
import { PreferenceGroup } from './PreferenceGroup.js';
import { Shortcuts } from './Shortcuts.js';

export function MeScreen() {
  const { t } = useTranslation('me');
  const isMember = useSelector(selectIsMember);

  return (
    <Screen isTab title={t('common:tabs.me')} actions={isMember && <NotificationsButton />}>
      <AccountCard />
      <Shortcuts />
      <SectionHeader title={t('preferences')} />
      <PreferenceGroup isMember={isMember} />
      <SectionHeader title={t('dataAndTerms')} />
      <ListGroup>
        <ListRow icon="document-attach-outline" title={t('importFile')} onPress={() => router.navigate('/import')} />
        <ListRow
          icon="information-circle-outline"
          title={t('disclaimer.title')}
          onPress={() => router.navigate('/disclaimer')}
        />
        <ListRow
          icon="trash-outline"
          title={isMember ? t('requestDeletion') : t('eraseDevice')}
          onPress={() => router.navigate('/delete-data')}
        />
        {isMember && <SignOutRow />}
      </ListGroup>
      <Text variant="caption" color="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

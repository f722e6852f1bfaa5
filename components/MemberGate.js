import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsMember, selectToken } from '../store/session/slice.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';
import { Screen } from './Screen.js';

/**
 * Renders `children`, a whole screen, for a member. A guest sees what the feature gives and a sign-in button.
 *
 * @param title The screen's title.
 * @param intro Props of `EmptyState`.
 * @param benefits Props of optional `ListRow`s.
 * @param isUsableOffline The screen works from data on the device, so it stays open when the session has expired.
 */
export function MemberGate({ title, isTab, intro, benefits = [], isUsableOffline, children }) {
  const { t } = useTranslation();
  const isMember = useSelector(selectIsMember);
  const hasToken = useSelector((state) => selectToken(state) !== null);
  if (isMember && (hasToken || isUsableOffline)) return children;

  return (
    <Screen
      title={title}
      isTab={isTab}
      footer={<Button label={t('signIn')} onPress={() => router.navigate('/sign-in')} />}
    >
      <EmptyState {...intro} message={isMember ? t('signInAgain') : intro.message} />
      <ListGroup>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListGroup>
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../../components/Badge.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/layout.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { getTasks } from '../../../store/rewards/api.js';
import { selectUser } from '../../../store/session/slice.js';
import { useLocalizer } from '../useLocalizer.js';

/** The title that the member has chosen to show, if any. */
export function TitleBadge() {
  const { t } = useTranslation('rewards');
  const localize = useLocalizer();
  const { selectedTitle } = useSelector(selectUser);
  const title = useCachedQuery(getTasks).data?.titles.find(({ id }) => id === selectedTitle);
  if (!title) return null;

  const name = localize(title.name);
  return (
    <Touchable
      aria-label={t('titles.badgeLabel', { name })}
      hitSlop={SPACING.md}
      onPress={() => router.navigate('/titles')}
      style={styles.badge}
    >
      <Badge tone="purple" label={name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});

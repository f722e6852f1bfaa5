import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { useTheme } from '../../contexts/ThemeContext.js';

export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        illustration={{ icon: 'construct', tone: 'orange' }}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), icon: 'refresh', onPress: retry }}
      />
    </View>
  );
}

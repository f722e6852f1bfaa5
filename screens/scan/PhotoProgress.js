import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlassSurface } from '../../components/GlassSurface.js';
import { IconButton } from '../../components/IconButton.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';

export function PhotoProgress({ processedCount, totalCount, onCancel }) {
  const { t } = useTranslation('scan');
  const label = t('photoProgress', { position: processedCount + 1, totalCount });
  return (
    <GlassSurface style={styles.surface}>
      <View style={styles.status}>
        <Text variant="section" isNumeric>
          {label}
        </Text>
        <ProgressBar progress={processedCount / totalCount} label={label} />
      </View>
      <IconButton icon="close" label={t('common:cancel')} onPress={onCancel} />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  surface: { paddingRight: SPACING.xs },
  status: { flex: 1, gap: SPACING.sm },
});

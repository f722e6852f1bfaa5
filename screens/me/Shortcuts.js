import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { Text } from '../../components/Text.js';
import { RADII, SPACING } from '../../constants/layout.js';

const SHORTCUTS = [
  { route: '/bills', labelKey: 'shortcuts.bills', icon: 'wallet-outline', tone: 'blue' },
  { route: '/prize-account', labelKey: 'shortcuts.prizeAccount', icon: 'business-outline', tone: 'gold' },
  { route: '/footprint', labelKey: 'shortcuts.footprint', icon: 'map-outline', tone: 'green' },
  { route: '/export', labelKey: 'shortcuts.export', icon: 'download-outline', tone: 'purple' },
];

export function Shortcuts() {
  const { t } = useTranslation('me');
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, labelKey, icon, tone }) => (
        <Card key={route} onPress={() => router.navigate(route)} style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} />
          <Text variant="caption" weight="500" align="center" maxFontSizeMultiplier={1.2}>
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
  },
});

import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row gap={SPACING.xs} style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="caption" weight="600" color={text} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.badge },
  label: { flexShrink: 1 },
});

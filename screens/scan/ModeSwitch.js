import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlassSurface } from '../../components/GlassSurface.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { RADII, SPACING } from '../../constants/layout.js';

const MODES = ['qr', 'text'];

export function ModeSwitch({ mode, onChange }) {
  const { t } = useTranslation('scan');
  return (
    <GlassSurface role="tablist" style={styles.track}>
      {MODES.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === mode}
          hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
          onPress={() => onChange(option)}
          style={[styles.segment, option === mode && styles.selectedSegment]}
        >
          <Text weight="600" align="center" color={option === mode ? 'background' : 'text'}>
            {t(`modes.${option}`)}
          </Text>
        </Touchable>
      ))}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  segment: {
    justifyContent: 'center',
    minWidth: 92,
    minHeight: 38,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  selectedSegment: { backgroundColor: FIXED_COLORS.white },
});

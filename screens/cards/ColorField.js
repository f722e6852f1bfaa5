import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { CARD_COLORS, getCardColor } from '../../constants/cardColors.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { HEIGHTS, RADII, SPACING } from '../../constants/layout.js';

export function ColorField({ control, name }) {
  const { t } = useTranslation('cards');
  const { field } = useController({ control, name });
  return (
    <View role="radiogroup" aria-label={t('form.color')} style={styles.swatches}>
      {Object.entries(CARD_COLORS).map(([colorName, backgroundColor]) => {
        const isSelected = backgroundColor === getCardColor(field.value);
        return (
          <Touchable
            key={colorName}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`colors.${colorName}`)}
            onPress={() => field.onChange(colorName)}
            style={[styles.swatch, { backgroundColor }]}
          >
            {isSelected && <Icon name="checkmark" size={22} color={FIXED_COLORS.white} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    flexBasis: '17%',
    flexGrow: 1,
    height: HEIGHTS.touchTarget,
    borderRadius: RADII.tile,
  },
});

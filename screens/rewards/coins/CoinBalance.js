import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Touchable } from '../../../components/Touchable.js';
import { HEIGHTS, RADII, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { selectUser } from '../../../store/session/slice.js';
import { CoinAmount } from './CoinAmount.js';

/** The member's balance, as a header button that opens its history. `isCompact` fits a stack header. */
export function CoinBalance({ isCompact }) {
  const { t } = useTranslation('rewards');
  const { tones } = useTheme();
  const { coins } = useSelector(selectUser);
  return (
    <Touchable
      aria-label={t('coins.balanceLabel', { count: coins })}
      hitSlop={SPACING.xs}
      onPress={() => router.navigate('/coins')}
      style={[styles.pill, isCompact && styles.compact, { backgroundColor: tones.gold.tint }]}
    >
      <CoinAmount amount={coins} variant={isCompact ? 'body' : 'title'} color="goldText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', height: HEIGHTS.touchTarget, paddingHorizontal: 14, borderRadius: RADII.pill },
  compact: { height: 36, marginRight: 10, paddingHorizontal: 10 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { RADII } from '../../../constants/layout.js';
import { usePayoutFeedback } from '../usePayoutFeedback.js';
import { useServerAction } from '../useServerAction.js';

/** Dispatches `claimThunk`, which pays `coins`. It is a pill for the end of a row, unless `isFullWidth`. */
export function ClaimButton({ coins, claimThunk, isFullWidth, style }) {
  const { t } = useTranslation('rewards');
  const { runAction, isRunning, isOffline } = useServerAction();
  const announcePayout = usePayoutFeedback();
  return (
    <Button
      isCompact={!isFullWidth}
      label={t('coins.claim', { coins })}
      isLoading={isRunning}
      isDisabled={isOffline}
      onPress={() => runAction(claimThunk, announcePayout)}
      style={[!isFullWidth && styles.pill, style]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '45%', borderRadius: RADII.pill },
});

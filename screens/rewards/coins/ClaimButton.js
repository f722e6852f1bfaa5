import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { RADII } from '../../../constants/layout.js';
import { usePayoutFeedback } from '../usePayoutFeedback.js';
import { useServerAction } from '../useServerAction.js';

/** Dispatches the thunk `claim`, which pays `coins`. */
export function ClaimButton({ coins, claim, style }) {
  const { t } = useTranslation('rewards');
  const { runAction, isRunning, isOffline } = useServerAction();
  const announcePayout = usePayoutFeedback();
  return (
    <Button
      isCompact
      label={t('coins.claim', { coins })}
      isLoading={isRunning}
      isDisabled={isOffline}
      onPress={() => runAction(claim, announcePayout)}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%', paddingHorizontal: 14, borderRadius: RADII.pill },
});

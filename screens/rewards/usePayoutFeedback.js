import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext.js';
import { useToast } from '../../hooks/useToast.js';

/** Returns a function that announces the server's response to a claim. */
export function usePayoutFeedback() {
  const { t } = useTranslation('rewards');
  const { haptics } = useServices();
  const { showMessage } = useToast();

  return function announcePayout({ rewardCoins, hasNewTitle }) {
    haptics.play('win');
    showMessage(t(hasNewTitle ? 'coins.earnedWithTitle' : 'coins.earned', { count: rewardCoins }));
  };
}

import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState.js';
import { NoInvoicesState } from '../../components/NoInvoicesState.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useWins } from '../../hooks/useWins.js';
import { WinsList } from './WinsList.js';

export function WinsScreen() {
  const { t } = useTranslation('prizes');
  const { wins, unclaimedWins, status, retry } = useWins();
  const hasWins = wins.length > 0;

  return (
    <Screen title={t('wins.title')} isScrollable={!hasWins}>
      {status === 'loading' && <Skeleton cardHeight={120} />}
      {status === 'error' && <ErrorState onRetry={retry} />}
      {status === 'ready' && !hasWins && (
        <NoInvoicesState icon="trophy" tone="gold" title={t('wins.emptyTitle')} message={t('wins.emptyMessage')} />
      )}
      {hasWins && <WinsList wins={wins} unclaimedWins={unclaimedWins} />}
    </Screen>
  );
}

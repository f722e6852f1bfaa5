import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Skeleton } from '../../components/Skeleton.js';
import { selectDraws, selectDrawsStatus } from '../../store/draws/slice.js';
import { useDrawsRefresh } from './useDrawsRefresh.js';

const LATEST_DRAW_COUNT = 2;

/** Renders `children(draws)` with the two latest draws, or the state of their first download. */
export function DrawsContent({ children }) {
  const { t } = useTranslation('prizes');
  const requestDraws = useDrawsRefresh();
  const draws = useSelector(selectDraws);
  const status = useSelector(selectDrawsStatus);
  if (draws.length > 0) return children(draws.slice(0, LATEST_DRAW_COUNT));
  if (status === 'loading') return <Skeleton cardHeight={100} />;

  return (
    <EmptyState
      illustration={{ icon: 'cloud-offline', tone: 'orange' }}
      title={t('numbers.missingTitle')}
      message={t('numbers.missingMessage')}
      action={{ label: t('common:retry'), icon: 'refresh', onPress: requestDraws }}
    />
  );
}

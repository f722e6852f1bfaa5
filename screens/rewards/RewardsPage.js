import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { RewardsGate } from './RewardsGate.js';
import { useRewardsRefresh } from './useRewardsRefresh.js';

function QueryScreen({ endpoint, skeleton, offlineMessage, children, ...screenProps }) {
  const { t } = useTranslation('rewards');
  const query = useCachedQuery(endpoint);
  const refresh = useRewardsRefresh();
  return (
    <Screen onRefresh={refresh} {...screenProps}>
      {query.data && <OfflineBanner message={offlineMessage ?? t('offline')} />}
      <QueryContent query={query} skeleton={skeleton}>
        {children}
      </QueryContent>
    </Screen>
  );
}

/** A members' screen that renders `children(data)` from the cached query `endpoint`. Other props go to `Screen`. */
export function RewardsPage(props) {
  return (
    <RewardsGate title={props.title} isTab={props.isTab}>
      <QueryScreen {...props} />
    </RewardsGate>
  );
}

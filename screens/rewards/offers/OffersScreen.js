import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { openRoute } from '../../../components/navigation.js';
import { getOffers } from '../../../store/rewards/api.js';
import { RewardsPage } from '../RewardsPage.js';
import { OfferCard } from './OfferCard.js';

export function OffersScreen() {
  const { t } = useTranslation('rewards');
  return (
    <RewardsPage title={t('offers.forYou')} endpoint={getOffers}>
      {({ offers }) =>
        offers.length > 0 ? (
          offers.map((offer) => <OfferCard key={offer.id} offer={offer} />)
        ) : (
          <EmptyState
            illustration={{ icon: 'pricetag', tone: 'pink' }}
            title={t('offers.emptyTitle')}
            message={t('offers.emptyMessage')}
            action={{ label: t('tasks.actions.invoice'), icon: 'scan', onPress: () => openRoute('/scan') }}
          />
        )
      }
    </RewardsPage>
  );
}

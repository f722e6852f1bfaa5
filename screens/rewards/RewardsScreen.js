import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Skeleton } from '../../components/Skeleton.js';
import { getPet } from '../../store/rewards/api.js';
import { CoinBalance } from './coins/CoinBalance.js';
import { LatestExtraDraw } from './extraDraws/LatestExtraDraw.js';
import { OfferCarousel } from './offers/OfferCarousel.js';
import { OrdersLink } from './orders/OrdersLink.js';
import { PetCard } from './pet/PetCard.js';
import { RewardsPage } from './RewardsPage.js';
import { FeaturedTasks } from './tasks/FeaturedTasks.js';

const LINKS = [
  { name: 'shop', icon: 'bag-handle-outline', tone: 'orange' },
  { name: 'titles', icon: 'ribbon-outline', tone: 'purple' },
  { name: 'referral', icon: 'people-outline', tone: 'blue' },
];

export function RewardsScreen() {
  const { t } = useTranslation('rewards');
  const actions = (
    <>
      <CoinBalance />
      <IconButton
        icon="bag-handle-outline"
        variant="outlined"
        label={t('shop:title')}
        onPress={() => router.navigate('/shop')}
      />
    </>
  );

  return (
    <RewardsPage
      isTab
      title={t('common:tabs.rewards')}
      actions={actions}
      endpoint={getPet}
      skeleton={<Skeleton cardHeight={168} rowCount={3} />}
    >
      {(pet) => (
        <>
          <PetCard storedPet={pet} />
          <FeaturedTasks />
          <OfferCarousel />
          <SectionHeader title={t('common:more')} />
          <OrdersLink />
          <LatestExtraDraw />
          <ListGroup>
            {LINKS.map(({ name, ...rowProps }) => (
              <ListRow
                key={name}
                title={t(`links.${name}.title`)}
                subtitle={t(`links.${name}.subtitle`)}
                onPress={() => router.navigate(`/${name}`)}
                {...rowProps}
              />
            ))}
          </ListGroup>
        </>
      )}
    </RewardsPage>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { OfflineBanner } from '../../../components/OfflineBanner.js';
import { QueryContent } from '../../../components/QueryContent.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { getUnavailableCode } from '../../../domain/rewards/shop.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { getShop } from '../../../store/rewards/api.js';
import { selectUser } from '../../../store/session/slice.js';
import { CoinAmount } from '../coins/CoinAmount.js';
import { ItemArtwork } from '../shop/ItemArtwork.js';
import { usePurchase } from '../shop/usePurchase.js';
import { useLocalizer } from '../useLocalizer.js';

function PetItemRow({ item, onPurchased }) {
  const { t } = useTranslation('shop');
  const localize = useLocalizer();
  const { purchaseItem, isRunning, isOffline } = usePurchase(item, ({ pet }) => onPurchased(pet, item));
  return (
    <ListRow
      leading={<ItemArtwork artwork={item.artwork} size={48} />}
      title={localize(item.name)}
      subtitle={t(`facts.${item.kind}`, { growth: item.growth })}
      trailing={isRunning ? <ActivityIndicator /> : <CoinAmount amount={item.priceCoins} />}
      hasChevron={false}
      isDisabled={isOffline || isRunning}
      onPress={purchaseItem}
    />
  );
}

/** The shop's items of `kind`. One tap buys an item, then calls `onPurchased(pet, item)`. */
export function PetItemList({ kind, onPurchased }) {
  const { t } = useTranslation('pet');
  const { formatNumber } = useFormatters();
  const { coins } = useSelector(selectUser);
  const query = useCachedQuery(getShop);

  function renderItems({ items }) {
    const availableItems = items.filter((item) => item.kind === kind && !getUnavailableCode(item));
    if (availableItems.length === 0) return <Banner message={t('shop:emptyMessage')} />;
    return (
      <ListGroup>
        {availableItems.map((item) => (
          <PetItemRow key={item.id} item={item} onPurchased={onPurchased} />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      {query.data && <OfflineBanner message={t('shop:offline')} />}
      <SectionHeader title={t('tapToBuy')} value={t('rewards:coins.balanceLabel', { coins: formatNumber(coins) })} />
      <QueryContent query={query} skeleton={<Skeleton rowCount={3} />}>
        {renderItems}
      </QueryContent>
    </>
  );
}

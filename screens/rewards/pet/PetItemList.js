import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { OfflineBanner } from '../../../components/OfflineBanner.js';
import { QueryContent } from '../../../components/QueryContent.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { Spinner } from '../../../components/Spinner.js';
import { getUnavailableCode } from '../../../domain/rewards/shop.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { getShop } from '../../../store/rewards/api.js';
import { selectUser } from '../../../store/session/slice.js';
import { CoinAmount } from '../coins/CoinAmount.js';
import { MissingCoinsBanner } from '../coins/MissingCoinsBanner.js';
import { ItemArtwork } from '../shop/ItemArtwork.js';
import { usePurchase } from '../shop/usePurchase.js';
import { useLocalizer } from '../useLocalizer.js';

function PetItemRow({ item, isPending, ...rowProps }) {
  const { t } = useTranslation('shop');
  const localize = useLocalizer();
  return (
    <ListRow
      leading={<ItemArtwork artwork={item.artwork} size={48} />}
      title={localize(item.name)}
      subtitle={t(`facts.${item.kind}`, { growth: item.growth })}
      trailing={isPending ? <Spinner /> : <CoinAmount amount={item.priceCoins} />}
      aria-busy={isPending}
      hasChevron={false}
      {...rowProps}
    />
  );
}

/** The shop's items of `kind`, in a sheet. One tap buys an item, then calls `onPurchased(response, item)`. */
export function PetItemList({ kind, onPurchased, onClose }) {
  const { t } = useTranslation('pet');
  const { coins } = useSelector(selectUser);
  const query = useCachedQuery(getShop);
  const { purchaseItem, pendingItemId, isOffline } = usePurchase(onPurchased);

  function renderItems({ items }) {
    const availableItems = items.filter((item) => item.kind === kind && !getUnavailableCode(item));
    if (availableItems.length === 0) return <Banner message={t('shop:emptyMessage')} />;

    const lowestPriceCoins = Math.min(...availableItems.map(({ priceCoins }) => priceCoins));
    return (
      <>
        <ListGroup>
          {availableItems.map((item) => (
            <PetItemRow
              key={item.id}
              item={item}
              isPending={item.id === pendingItemId}
              isDisabled={isOffline || pendingItemId !== null}
              onPress={() => purchaseItem(item)}
            />
          ))}
        </ListGroup>
        <MissingCoinsBanner priceCoins={lowestPriceCoins} onClose={onClose} />
      </>
    );
  }

  return (
    <>
      {query.data && <OfflineBanner message={t('shop:offline')} />}
      <SectionHeader title={t('tapToBuy')} value={t('rewards:coins.balanceLabel', { count: coins })} />
      <QueryContent query={query} skeleton={<Skeleton rowCount={3} />}>
        {renderItems}
      </QueryContent>
    </>
  );
}

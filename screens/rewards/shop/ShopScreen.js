import { groupBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { ITEM_KINDS } from '../../../domain/rewards/catalog.js';
import { getShop } from '../../../store/rewards/api.js';
import { CoinBalance } from '../coins/CoinBalance.js';
import { OrdersLink } from '../orders/OrdersLink.js';
import { RewardsPage } from '../RewardsPage.js';
import { ItemGrid } from './ItemGrid.js';
import { ItemSheet } from './ItemSheet.js';

function ShopSections({ items }) {
  const { t } = useTranslation('shop');
  const { kind: linkedKind } = useLocalSearchParams();
  const [selectedId, setSelectedId] = useState(() => items.find(({ kind }) => kind === linkedKind)?.id);
  const selectedItem = items.find(({ id }) => id === selectedId);
  const itemsByKind = groupBy(items, ({ kind }) => kind);

  return (
    <>
      <OrdersLink />
      {items.length === 0 && (
        <EmptyState illustration={{ subject: 'gift' }} title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      {ITEM_KINDS.filter((kind) => itemsByKind[kind]).map((kind) => (
        <Fragment key={kind}>
          <SectionHeader title={t(`sections.${kind}`)} />
          <ItemGrid items={itemsByKind[kind]} onSelect={setSelectedId} />
        </Fragment>
      ))}
      {selectedItem && <ItemSheet item={selectedItem} onClose={() => setSelectedId(null)} />}
    </>
  );
}

/** The search parameter `kind` opens the first item of that kind. */
export function ShopScreen() {
  const { t } = useTranslation('shop');
  return (
    <RewardsPage
      title={t('title')}
      actions={<CoinBalance isCompact />}
      endpoint={getShop}
      offlineMessage={t('offline')}
      skeleton={<Skeleton cardHeight={168} />}
    >
      {({ items }) => <ShopSections items={items} />}
    </RewardsPage>
  );
}

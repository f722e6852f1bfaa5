import { compact, minBy, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { ColorSwatch } from '../../components/ColorSwatch.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { PriceChart } from './PriceChart.js';
import { useStoreDescriber } from './useStoreDescriber.js';

const SERIES_TONES = ['blue', 'orange', 'green', 'purple', 'pink'];

function getLatestPrice({ prices }) {
  return prices.at(-1).price;
}

/** Picks the most visited stores, one for each tone, and always the cheapest. */
function pickComparedStores(stores) {
  return uniq([...stores.slice(0, SERIES_TONES.length - 1), minBy(stores, getLatestPrice), ...stores]).slice(
    0,
    SERIES_TONES.length,
  );
}

function StorePriceRow({ store, isCheapest }) {
  const { t } = useTranslation('analysis');
  const { formatMonthDay, formatMoney } = useFormatters();
  const describeStore = useStoreDescriber();
  const { name } = describeStore(store.invoices[0]);
  const price = formatMoney(getLatestPrice(store));
  const details = `${t('purchaseCount', { count: store.count })} · ${formatMonthDay(store.prices.at(-1).date)}`;
  return (
    <ListRow
      accessible
      aria-label={compact([name, price, isCheapest && t('item.cheapest'), details]).join(', ')}
      leading={<ColorSwatch color={store.color} />}
      title={name}
      subtitle={details}
      trailing={
        <View style={styles.price}>
          <Text weight="600" isNumeric>
            {price}
          </Text>
          {isCheapest && <Badge tone="green" label={t('item.cheapest')} />}
        </View>
      }
    />
  );
}

/** The unit price of an item over time and by store. `stores` is from `buildItemHistory`, and not empty. */
export function ItemPrices({ stores }) {
  const { t } = useTranslation('analysis');
  const { tones } = useTheme();
  const series = pickComparedStores(stores).map((store, index) => ({
    ...store,
    color: tones[SERIES_TONES[index]].solid,
  }));
  const latestPrices = uniq(series.map(getLatestPrice));
  const lowestPrice = latestPrices.length > 1 ? Math.min(...latestPrices) : null;

  return (
    <>
      <Card>
        <Text role="heading" weight="700">
          {t('item.priceHistory')}
        </Text>
        <PriceChart series={series} />
      </Card>
      <SectionHeader title={t('item.latestPrices')} />
      <ListGroup>
        {series.map((store) => (
          <StorePriceRow key={store.key} store={store} isCheapest={getLatestPrice(store) === lowestPrice} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
});

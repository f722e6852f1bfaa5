import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { CATEGORY_STYLES } from '../../constants/categories.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { openInvoices, openItem } from './navigation.js';
import { useStoreDescriber } from './useStoreDescriber.js';

const HIGHLIGHTED_RANK_COUNT = 3;

function RankingRow({ entry: { count, total, foreignTotals = {} }, ...rowProps }) {
  const { t } = useTranslation('analysis');
  const { formatMoney } = useFormatters();
  const foreignAmounts = Object.entries(foreignTotals).map(([currency, amount]) => formatMoney(amount, currency));
  return (
    <ListRow
      subtitle={[t('purchaseCount', { count }), ...foreignAmounts].join(' · ')}
      lineCount={1}
      hasChevron={false}
      trailing={
        <Text weight="600" isNumeric>
          {formatMoney(total)}
        </Text>
      }
      {...rowProps}
    />
  );
}

function CategoryRow({ range, entry }) {
  const { t } = useTranslation();
  return (
    <RankingRow
      entry={entry}
      title={t(`categories.${entry.key}`)}
      {...CATEGORY_STYLES[entry.key]}
      onPress={() => openInvoices({ range, dimension: 'category', groupKey: entry.key })}
    />
  );
}

function StoreRow({ range, entry }) {
  const describeStore = useStoreDescriber();
  const { name, category } = describeStore(entry.invoices[0]);
  return (
    <RankingRow
      entry={entry}
      title={name}
      {...CATEGORY_STYLES[category]}
      onPress={() => openInvoices({ range, dimension: 'store', groupKey: entry.key })}
    />
  );
}

function ItemRow({ range, entry, index }) {
  const rank = (
    <Text
      weight="700"
      align="center"
      color={index < HIGHLIGHTED_RANK_COUNT ? 'accentText' : 'secondary'}
      isNumeric
      style={styles.rank}
    >
      {index + 1}
    </Text>
  );
  return (
    <RankingRow
      entry={entry}
      title={entry.name}
      lineCount={2}
      leading={rank}
      onPress={() => openItem(range, entry.key)}
    />
  );
}

/** The row component for each list of an `analyzeSpending` result. Each takes `{ range, entry, index }`. */
export const RANKING_ROWS = { categories: CategoryRow, stores: StoreRow, items: ItemRow };

const styles = StyleSheet.create({
  rank: { minWidth: 24 },
});

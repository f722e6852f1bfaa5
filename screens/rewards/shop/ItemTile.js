import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { RADII, SPACING } from '../../../constants/layout.js';
import { getUnavailableCode, isPetItem } from '../../../domain/rewards/shop.js';
import { selectUser } from '../../../store/session/slice.js';
import { CoinAmount } from '../coins/CoinAmount.js';
import { useLocalizer } from '../useLocalizer.js';
import { ItemPreview } from './ItemPreview.js';

function ItemStatus({ item }) {
  const { t } = useTranslation('shop');
  const { themeId } = useSelector(selectUser);
  const unavailableCode = getUnavailableCode(item);
  if (item.themeId === themeId) return <Badge tone="accent" icon="checkmark" label={t('themes.inUse')} />;
  if (unavailableCode) {
    return <Badge tone={item.isOwned ? 'green' : 'neutral'} label={t(`unavailable.${unavailableCode}`)} />;
  }
  return (
    <>
      <CoinAmount amount={item.priceCoins} />
      {item.stock !== null && (
        <Text variant="caption" color="secondary">
          {t('stockLeft', { stock: item.stock })}
        </Text>
      )}
    </>
  );
}

export function ItemTile({ item, onPress }) {
  const isWide = item.kind === 'exportService';
  const localize = useLocalizer();
  return (
    <Card onPress={onPress} style={[styles.tile, isWide && styles.wideTile]}>
      <ItemPreview item={item} artworkSize={item.kind === 'goods' ? 76 : 52} />
      <View style={[styles.labels, isWide && styles.wideLabels]}>
        <Text variant={isPetItem(item) ? 'section' : 'body'} weight="600">
          {localize(item.name)}
        </Text>
        {isWide && (
          <Text variant="caption" color="secondary">
            {localize(item.description)}
          </Text>
        )}
        <Row gap={SPACING.xs} justify="space-between" style={styles.status}>
          <ItemStatus item={item} />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 0, borderRadius: RADII.group },
  wideTile: { flexDirection: 'row' },
  labels: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, padding: SPACING.md },
  wideLabels: { flex: 1 },
  status: { flexWrap: 'wrap' },
});

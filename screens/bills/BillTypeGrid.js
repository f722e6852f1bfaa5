import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { BILL_TYPES } from '../../domain/bills/billSchema.js';
import { BILL_TYPE_TILES } from './billAppearance.js';
import { useBillPayAvailability } from './useBillPayAvailability.js';

export function BillTypeGrid() {
  const { t } = useTranslation('bills');
  const { isAvailable } = useBillPayAvailability();
  return (
    <Card style={styles.grid}>
      {BILL_TYPES.map((billType) => (
        <Touchable
          key={billType}
          disabled={!isAvailable}
          onPress={() => router.push({ pathname: '/bills/pay', params: { billType } })}
          style={[styles.cell, !isAvailable && styles.disabled]}
        >
          <IconTile {...BILL_TYPE_TILES[billType]} size={46} />
          <Text variant="caption" weight="500" align="center">
            {t(`types.${billType}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  cell: { alignItems: 'center', gap: 6, width: '25%', paddingVertical: 10, borderRadius: RADII.button },
  disabled: { opacity: 0.45 },
});

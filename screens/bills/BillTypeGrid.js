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

function GridButton({ label, tile, href, isDisabled = false }) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => router.navigate(href)}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <IconTile {...tile} size={46} />
      <Text variant="caption" weight="500" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A button for each bill type, and one for the bank accounts. */
export function BillTypeGrid() {
  const { t } = useTranslation('bills');
  const { isAvailable } = useBillPayAvailability();
  return (
    <Card style={styles.grid}>
      {BILL_TYPES.map((billType) => (
        <GridButton
          key={billType}
          label={t(`types.${billType}`)}
          tile={BILL_TYPE_TILES[billType]}
          href={{ pathname: '/bills/pay', params: { billType } }}
          isDisabled={!isAvailable}
        />
      ))}
      <GridButton
        label={t('accounts.shortTitle')}
        tile={{ icon: 'business-outline', tone: 'neutral' }}
        href="/bills/accounts"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  cell: { alignItems: 'center', gap: 6, width: '25%', paddingVertical: 10, borderRadius: RADII.button },
  disabled: { opacity: 0.45 },
});

import { uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlassSurface } from '../../components/GlassSurface.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { TorchButton } from '../../components/TorchButton.js';
import { RADII, SPACING } from '../../constants/layout.js';
import { sumPrizes } from '../../domain/claims.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ChoosePhotosButton } from './ChoosePhotosButton.js';

function Tally({ results }) {
  const { t } = useTranslation('scan');
  const { formatMoney } = useFormatters();
  const distinctResults = uniqBy(results, ({ invoice }) => invoice.id);
  const prizeTotal = sumPrizes(distinctResults.filter(({ outcome }) => outcome === 'unclaimed'));
  const hasPrize = prizeTotal > 0;
  return (
    <GlassSurface style={styles.tally} onPress={hasPrize ? () => router.navigate('/wins') : undefined}>
      <Text variant="section" isNumeric>
        {t('tally.count', { count: distinctResults.length })}
      </Text>
      {hasPrize && (
        <Text variant="section" color="goldText" isNumeric>
          {t('tally.prize', { amount: formatMoney(prizeTotal) })}
        </Text>
      )}
    </GlassSurface>
  );
}

export function ScanToolbar({ results, cameraState, isReadingPhotos, onChoosePhotos }) {
  const { t } = useTranslation('scan');
  return (
    <Row gap={SPACING.sm}>
      <View style={styles.tallySlot}>
        <Tally results={results} />
      </View>
      <IconButton
        variant="glass"
        icon="keypad-outline"
        label={t('checkByKeypad')}
        onPress={() => router.navigate('/manual-entry?mode=check')}
      />
      <ChoosePhotosButton variant="glass" isDisabled={isReadingPhotos} onPress={onChoosePhotos} />
      <TorchButton cameraState={cameraState} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tallySlot: { flex: 1, alignItems: 'flex-start' },
  tally: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderRadius: RADII.card,
  },
});

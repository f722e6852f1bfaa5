import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarcodeImage } from '../../../components/BarcodeImage.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { Text } from '../../../components/Text.js';
import { FIXED_COLORS } from '../../../constants/colors.js';
import { RADII, SPACING } from '../../../constants/layout.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useMaxBrightness } from '../../../hooks/useMaxBrightness.js';
import { useToast } from '../../../hooks/useToast.js';
import { getOffers } from '../../../store/rewards/api.js';
import { redeemOffer } from '../../../store/rewards/thunks.js';
import { CopyButton } from '../CopyButton.js';
import { RewardsPage } from '../RewardsPage.js';
import { useLocalizer } from '../useLocalizer.js';
import { useServerAction } from '../useServerAction.js';
import { OfferArtwork } from './OfferArtwork.js';
import { useOfferReason } from './useOfferReason.js';

function OfferCode({ code }) {
  const { t } = useTranslation('rewards');
  useMaxBrightness();
  return (
    <Card>
      <Text variant="section" color="secondary" align="center">
        {t('offers.showCode')}
      </Text>
      <View style={styles.barcode}>
        <BarcodeImage symbology="code128" text={code} height={72} />
        <Text variant="headline" align="center" color={FIXED_COLORS.black} isMonospace selectable>
          {code}
        </Text>
      </View>
      <CopyButton isCompact text={code} />
    </Card>
  );
}

function OfferRedemption({ offer: { id, usedAt, code, url } }) {
  const { t } = useTranslation('rewards');
  const { linking } = useServices();
  const { showError } = useToast();
  const { runAction, isRunning, isOffline } = useServerAction();
  if (!usedAt) {
    return (
      <Button
        label={t('offers.use')}
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={() => runAction(redeemOffer(id))}
      />
    );
  }
  return (
    <>
      {code && <OfferCode code={code} />}
      {url && (
        <Button
          icon="open-outline"
          label={t('offers.openPage')}
          onPress={() => linking.openUrl(url).catch(showError)}
        />
      )}
    </>
  );
}

function OfferDetails({ offer }) {
  const { t } = useTranslation('rewards');
  const { formatDate, formatTimestampDate } = useFormatters();
  const localize = useLocalizer();
  const reason = useOfferReason(offer);
  return (
    <>
      <Card style={styles.summary}>
        <OfferArtwork category={offer.merchantCategory} height={128} />
        <View style={styles.labels}>
          <Text variant="section" color="secondary">
            {localize(offer.merchantName)}
          </Text>
          <Text role="heading" variant="headline">
            {localize(offer.title)}
          </Text>
          <Text variant="paragraph" color="secondary">
            {localize(offer.description)}
          </Text>
        </View>
      </Card>
      <OfferRedemption offer={offer} />
      <ListGroup>
        <ListRow icon="time-outline" title={t('offers.validUntil', { date: formatTimestampDate(offer.expiresAt) })} />
        {offer.triggeredByInvoiceId && (
          <ListRow
            icon="receipt-outline"
            title={reason}
            subtitle={offer.triggerDate && formatDate(offer.triggerDate)}
            onPress={() => router.navigate(`/invoice/${offer.triggeredByInvoiceId}`)}
          />
        )}
      </ListGroup>
    </>
  );
}

export function OfferScreen() {
  const { t } = useTranslation('rewards');
  const { id } = useLocalSearchParams();

  function renderOffer({ offers }) {
    const offer = offers.find((candidate) => candidate.id === id);
    if (offer) return <OfferDetails offer={offer} />;
    return (
      <EmptyState
        illustration={{ subject: 'gift', icon: 'time', tone: 'orange' }}
        title={t('offers.endedTitle')}
        message={t('offers.emptyMessage')}
        action={{ label: t('offers.seeOthers'), onPress: () => router.dismissTo('/offers') }}
      />
    );
  }

  return (
    <RewardsPage title={t('offers.title')} endpoint={getOffers}>
      {renderOffer}
    </RewardsPage>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 0, overflow: 'hidden', padding: 0 },
  labels: { gap: SPACING.xs, padding: SPACING.xl },
  barcode: {
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.white,
  },
});

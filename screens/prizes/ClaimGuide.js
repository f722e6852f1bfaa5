import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { getClaimLocation, isCloudInvoice } from '../../domain/claims.js';
import { useHasActivePrizeAccount } from '../../hooks/useHasActivePrizeAccount.js';
import { usePrizeTexts } from './usePrizeTexts.js';

const URGENT_DAYS_LEFT = 14;

function GuideLine({ icon, text, isWarning }) {
  const color = isWarning ? 'danger' : 'secondary';
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={15} color={color} />
      </View>
      <Text variant="footnote" color={color} weight={isWarning ? '600' : undefined} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** What an unclaimed win pays, and when, where and with what to claim it. */
export function ClaimGuide({ invoice, claim }) {
  const { t } = useTranslation('prizes');
  const { describeDeadline, describePayout } = usePrizeTexts();
  const hasPrizeAccount = useHasActivePrizeAccount();
  const isCloud = isCloudInvoice(invoice);

  return (
    <View style={styles.guide}>
      <GuideLine icon="time-outline" text={describeDeadline(claim)} isWarning={claim.daysLeft <= URGENT_DAYS_LEFT} />
      {isCloud && hasPrizeAccount && <GuideLine icon="business-outline" text={t('paidToAccount')} />}
      <GuideLine icon="cash-outline" text={describePayout(invoice)} />
      <GuideLine icon="location-outline" text={t(`locations.${getClaimLocation(invoice.prizeAmount)}`)} />
      <GuideLine icon="id-card-outline" text={t(isCloud ? 'bring.cloud' : 'bring.paper')} />
      {invoice.buyerId && <GuideLine isWarning icon="alert-circle-outline" text={t('buyerIdCaution')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});

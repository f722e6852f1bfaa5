import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Text } from '../../components/Text.js';
import { OUTCOME_STYLES } from '../../constants/outcomes.js';
import { getClaim, getIneligibleReason, getInvoiceOutcome, isCloudInvoice } from '../../domain/claims.js';
import { getDrawDate } from '../../domain/periods.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';
import { selectDraw } from '../../store/draws/slice.js';
import { ClaimGuide } from './ClaimGuide.js';
import { useClaimToggle } from './useClaimToggle.js';
import { usePrizeTexts } from './usePrizeTexts.js';

function UnclaimedPrize({ invoice, claim, hasClaimButton }) {
  const { t } = useTranslation('prizes');
  const { describePrize } = usePrizeTexts();
  const { markClaimed } = useClaimToggle();
  return (
    <Card tone="gold">
      <CardHeading icon="trophy" tone="prize" titleVariant="headline" title={describePrize(invoice)} />
      {!isCloudInvoice(invoice) && <Text weight="700">{t('keepPaper')}</Text>}
      <ClaimGuide invoice={invoice} claim={claim} />
      {hasClaimButton && (
        <Button
          isCompact
          variant="card"
          icon="checkmark-circle-outline"
          label={t('markClaimed')}
          onPress={() => markClaimed(invoice)}
        />
      )}
    </Card>
  );
}

function ClosedPrize({ invoice, claim }) {
  const { t } = useTranslation('prizes');
  const { formatDate, formatTimestampDate } = useFormatters();
  const { describePrize } = usePrizeTexts();
  const { markUnclaimed } = useClaimToggle();
  const title = describePrize(invoice);

  if (claim.status === 'claimed') {
    const date = formatTimestampDate(invoice.claimedAt);
    return (
      <Card isCompact>
        <CardHeading {...OUTCOME_STYLES.claimed} title={title} subtitle={t('claimedOn', { date })} />
        <Button isCompact variant="secondary" label={t('markUnclaimed')} onPress={() => markUnclaimed(invoice)} />
      </Card>
    );
  }
  const reason =
    claim.status === 'expired'
      ? t('expiredOn', { date: formatDate(claim.claimEnd) })
      : t(`ineligibleReasons.${getIneligibleReason(invoice)}`);
  return (
    <Card isCompact>
      <CardHeading {...OUTCOME_STYLES[claim.status]} title={title} subtitle={reason} />
    </Card>
  );
}

/** Explains an invoice's prize result and what to do next. */
export function PrizeResultCard({ invoice, hasClaimButton }) {
  const { t } = useTranslation('prizes');
  const { formatLongMonthDay, formatPeriod } = useFormatters();
  const drawPeriod = useSelector((state) => selectDraw(state, invoice.periodId));
  const today = useToday();

  if (invoice.prizeStatus === 'win') {
    const claim = getClaim(invoice, drawPeriod, today);
    if (claim.status !== 'unclaimed') return <ClosedPrize invoice={invoice} claim={claim} />;
    return <UnclaimedPrize invoice={invoice} claim={claim} hasClaimButton={hasClaimButton} />;
  }
  const outcome = getInvoiceOutcome(invoice, drawPeriod, today);
  const values = { period: formatPeriod(invoice.periodId), date: formatLongMonthDay(getDrawDate(invoice.periodId)) };
  return (
    <Card isCompact>
      <CardHeading
        {...OUTCOME_STYLES[outcome]}
        title={t(`outcomes.${outcome}`)}
        subtitle={t(`explanations.${outcome}`, values)}
      />
    </Card>
  );
}

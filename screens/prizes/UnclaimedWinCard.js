import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Chevron } from '../../components/Chevron.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';
import { ClaimGuide } from './ClaimGuide.js';
import { usePrizeTexts } from './usePrizeTexts.js';

export function UnclaimedWinCard({ invoice, claim, onClaim }) {
  const { t } = useTranslation('prizes');
  const { formatDate, formatInvoiceNumber, formatPeriod } = useFormatters();
  const { describePrize } = usePrizeTexts();
  const { storeName } = useSelector(selectSellerResolver)(invoice);
  const date = invoice.date ? formatDate(invoice.date) : formatPeriod(invoice.periodId);

  return (
    <Card style={{ padding: SPACING.lg }}>
      <Touchable hitSlop={SPACING.sm} onPress={() => router.navigate(`/invoice/${invoice.id}`)}>
        <CardHeading
          icon="trophy"
          tone="prize"
          titleVariant="title"
          title={describePrize(invoice)}
          subtitle={compact([`${formatInvoiceNumber(invoice.number)} · ${date}`, storeName]).join('\n')}
          trailing={<Chevron />}
        />
      </Touchable>
      <ClaimGuide invoice={invoice} claim={claim} />
      <Button
        isCompact
        variant="secondary"
        icon="checkmark-circle-outline"
        label={t('markClaimed')}
        onPress={onClaim}
      />
    </Card>
  );
}

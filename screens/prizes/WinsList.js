import { groupBy, mapValues, pick, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { InvoiceGroupList } from '../../components/InvoiceGroupList.js';
import { Text } from '../../components/Text.js';
import { computePayout, sumPrizes } from '../../domain/claims.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ReminderPrompt } from './ReminderPrompt.js';
import { UnclaimedWinCard } from './UnclaimedWinCard.js';
import { useClaimToggle } from './useClaimToggle.js';

const CLOSED_STATUSES = ['claimed', 'expired', 'ineligible'];

function UnclaimedTotal({ wins }) {
  const { t } = useTranslation('prizes');
  const { formatMoney } = useFormatters();
  const hasWins = wins.length > 0;
  const netAmount = sumBy(wins, ({ invoice }) => computePayout(invoice.prizeAmount).netAmount);
  return (
    <Card tone={hasWins ? 'gold' : undefined} style={{ gap: 2 }}>
      <Text role="heading" variant="section" color={hasWins ? 'goldText' : 'secondary'}>
        {t('wins.unclaimed')}
      </Text>
      <Text variant="display">{formatMoney(sumPrizes(wins))}</Text>
      <Text variant="footnote" color="secondary">
        {hasWins
          ? t('wins.netTotal', { count: wins.length, amount: formatMoney(netAmount) })
          : t('wins.nothingToClaim')}
      </Text>
    </Card>
  );
}

/** The wins to claim, soonest deadline first, then the others by claim status, newest first. */
export function WinsList({ wins, unclaimedWins }) {
  const { t } = useTranslation('prizes');
  const { formatMoney } = useFormatters();
  const markClaimed = useDoubleTapGuard(useClaimToggle().markClaimed);
  const winsByStatus = groupBy(wins, ({ claim }) => claim.status);
  const groups = mapValues(pick(winsByStatus, CLOSED_STATUSES), (group) =>
    group.map(({ invoice }) => invoice).reverse(),
  );

  function getHeading(_invoices, status) {
    return {
      title: t(`wins.${status}`),
      value: status !== 'ineligible' && formatMoney(sumPrizes(winsByStatus[status])),
    };
  }

  const header = (
    <>
      <UnclaimedTotal wins={unclaimedWins} />
      {unclaimedWins.map(({ invoice, claim }) => (
        <UnclaimedWinCard key={invoice.id} invoice={invoice} claim={claim} onClaim={() => markClaimed(invoice)} />
      ))}
      <ReminderPrompt />
    </>
  );
  return <InvoiceGroupList groups={groups} rowProps={{ hasDate: true }} getHeading={getHeading} header={header} />;
}

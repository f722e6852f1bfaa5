import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { InvoiceRow } from '../../components/InvoiceRow.js';
import { ListGroup } from '../../components/ListGroup.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { computePayout, sumPrizes } from '../../domain/claims.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';
import { useWins } from '../../hooks/useWins.js';
import { ReminderPrompt } from './ReminderPrompt.js';
import { UnclaimedWinCard } from './UnclaimedWinCard.js';

function UnclaimedTotal({ wins }) {
  const { t } = useTranslation('prizes');
  const { formatMoney } = useFormatters();
  const netAmount = sumBy(wins, ({ invoice }) => computePayout(invoice.prizeAmount).netAmount);
  return (
    <Card tone={wins.length > 0 ? 'gold' : undefined} style={{ gap: 2 }}>
      <Text role="heading" variant="section" color={wins.length > 0 ? 'goldText' : 'secondary'}>
        {t('wins.unclaimed')}
      </Text>
      <Text variant="display">{formatMoney(sumPrizes(wins))}</Text>
      <Text variant="footnote" color="secondary">
        {wins.length > 0
          ? t('wins.netTotal', { count: wins.length, amount: formatMoney(netAmount) })
          : t('wins.nothingToClaim')}
      </Text>
    </Card>
  );
}

/** Lists the wins that have the claim status `status`, newest first. */
function ClosedWins({ wins, status }) {
  const { t } = useTranslation('prizes');
  const { formatMoney } = useFormatters();
  const today = useToday();
  const closedWins = wins.filter(({ claim }) => claim.status === status).reverse();
  if (closedWins.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t(`wins.${status}`)}
        value={status !== 'ineligible' && formatMoney(sumPrizes(closedWins))}
      />
      <ListGroup>
        {closedWins.map(({ invoice }) => (
          <InvoiceRow key={invoice.id} invoice={invoice} today={today} />
        ))}
      </ListGroup>
    </>
  );
}

function WinsContent() {
  const { t } = useTranslation('prizes');
  const { wins, unclaimedWins, status, retry } = useWins();
  if (status === 'loading') return <Skeleton cardHeight={120} />;
  if (status === 'error') return <ErrorState onRetry={retry} />;
  if (wins.length === 0) {
    const scanAction = {
      label: t('passbook:empty.action'),
      icon: 'scan-outline',
      onPress: () => router.dismissTo('/scan'),
    };
    return (
      <EmptyState
        illustration={{ icon: 'trophy', tone: 'gold' }}
        title={t('wins.emptyTitle')}
        message={t('wins.emptyMessage')}
        action={scanAction}
      />
    );
  }

  return (
    <>
      <UnclaimedTotal wins={unclaimedWins} />
      {unclaimedWins.map(({ invoice, claim }) => (
        <UnclaimedWinCard key={invoice.id} invoice={invoice} claim={claim} />
      ))}
      <ReminderPrompt />
      <ClosedWins wins={wins} status="claimed" />
      <ClosedWins wins={wins} status="expired" />
      <ClosedWins wins={wins} status="ineligible" />
    </>
  );
}

export function WinsScreen() {
  const { t } = useTranslation('prizes');
  return (
    <Screen title={t('wins.title')}>
      <WinsContent />
    </Screen>
  );
}

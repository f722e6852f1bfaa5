import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Chevron } from '../../components/Chevron.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { sumPrizes } from '../../domain/claims.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useWins } from '../../hooks/useWins.js';
import { usePrizeTexts } from '../prizes/usePrizeTexts.js';

function openWins() {
  router.navigate('/wins');
}

export function WinsBanner() {
  const { t } = useTranslation('passbook');
  const { formatMoney } = useFormatters();
  const { describeDeadline } = usePrizeTexts();
  const { wins, unclaimedWins } = useWins();
  if (wins.length === 0) return null;

  if (unclaimedWins.length === 0) {
    return (
      <ListGroup>
        <ListRow icon="trophy-outline" title={t('pastWins')} onPress={openWins} />
      </ListGroup>
    );
  }
  return (
    <Card isCompact tone="gold" onPress={openWins}>
      <CardHeading
        icon="trophy"
        tone="prize"
        title={t('winsToClaim', { count: unclaimedWins.length, amount: formatMoney(sumPrizes(unclaimedWins)) })}
        subtitle={describeDeadline(unclaimedWins[0].claim)}
        trailing={<Chevron />}
      />
    </Card>
  );
}

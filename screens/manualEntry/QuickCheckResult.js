import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { HighlightedNumber } from '../../components/HighlightedNumber.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { PRIZE_TIERS } from '../../domain/prizes.js';
import { useFormatters } from '../../hooks/useFormatters.js';

// The special and grand numbers pay nothing for a partial match.
const TIERS_WITH_SUFFIX_PRIZE = ['first', 'extraSixth'];

export function QuickCheckResult({ matches, onEnterFullNumber }) {
  const { t } = useTranslation('manualEntry');
  const { formatMoney } = useFormatters();

  if (matches.length === 0) {
    return (
      <Card isCompact aria-live="polite">
        <CardHeading
          icon="remove-circle-outline"
          tone="neutral"
          titleVariant="title"
          title={t('prizes:outcomes.noWin')}
          subtitle={t('check.next')}
        />
      </Card>
    );
  }

  const heading = matches.some(({ tier }) => TIERS_WITH_SUFFIX_PRIZE.includes(tier))
    ? {
        title: t('check.certainTitle', { amount: formatMoney(PRIZE_TIERS.sixth.amount) }),
        subtitle: t('check.certainMessage'),
      }
    : {
        title: t('check.possibleTitle', { amount: formatMoney(PRIZE_TIERS[matches[0].tier].amount) }),
        subtitle: t('check.possibleMessage'),
      };

  return (
    <Card isCompact aria-live="polite">
      <CardHeading icon="sparkles" tone="gold" titleVariant="title" {...heading} />
      {matches.map(({ tier, winningNumber }) => (
        <Row key={winningNumber} justify="space-between">
          <Text color="secondary">{t(`common:tiers.${tier}`)}</Text>
          <HighlightedNumber number={winningNumber} matchLength={PRIZE_TIERS.sixth.digitCount} />
        </Row>
      ))}
      <Button isCompact variant="secondary" label={t('check.enterFullNumber')} onPress={onEnterFullNumber} />
    </Card>
  );
}

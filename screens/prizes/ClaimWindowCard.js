import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { countDaysBetween } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';
import { usePrizeTexts } from './usePrizeTexts.js';

function WindowBadge({ drawPeriod: { claimStart, claimEnd }, today }) {
  const { t } = useTranslation('prizes');
  const { describeDaysLeft } = usePrizeTexts();
  if (today < claimStart) return <Badge label={t('numbers.windowNotOpen')} />;
  if (today > claimEnd) return <Badge label={t('numbers.windowClosed')} />;
  return <Badge tone="accent" label={describeDaysLeft(countDaysBetween(today, claimEnd))} />;
}

export function ClaimWindowCard({ drawPeriod }) {
  const { t } = useTranslation('prizes');
  const { formatMonthDay } = useFormatters();
  const today = useToday();
  const { claimStart, claimEnd } = drawPeriod;
  const title = t('claimWindow', { start: formatMonthDay(claimStart), end: formatMonthDay(claimEnd) });

  return (
    <Card isCompact>
      <Row gap={SPACING.xs} justify="space-between" style={{ flexWrap: 'wrap' }}>
        <Text weight="600">{title}</Text>
        <WindowBadge drawPeriod={drawPeriod} today={today} />
      </Row>
      <ProgressBar
        label={title}
        tone={today > claimEnd ? 'neutral' : 'accent'}
        progress={countDaysBetween(claimStart, today) / countDaysBetween(claimStart, claimEnd)}
      />
    </Card>
  );
}

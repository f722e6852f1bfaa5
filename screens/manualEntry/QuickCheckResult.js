import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { HighlightedNumber } from '../../components/HighlightedNumber.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { OUTCOME_STYLES } from '../../constants/outcomes.js';
import { PRIZE_TIERS } from '../../domain/prizes.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsTallWindow } from '../../hooks/useIsTallWindow.js';

// The special and grand numbers pay nothing for a partial match.
const TIERS_WITH_SUFFIX_PRIZE = ['first', 'extraSixth'];

function useResultHeading(matches, hasOtherMatch) {
  const { t } = useTranslation('manualEntry');
  const { formatMoney } = useFormatters();
  if (matches.length === 0) {
    const subtitle = t(hasOtherMatch ? 'check.comparePeriod' : 'check.next');
    return { ...OUTCOME_STYLES.noWin, title: t('prizes:outcomes.noWin'), subtitle };
  }

  const isCertain = matches.some(({ tier }) => TIERS_WITH_SUFFIX_PRIZE.includes(tier));
  const { amount } = PRIZE_TIERS[isCertain ? 'sixth' : matches[0].tier];
  return {
    icon: 'sparkles',
    tone: 'gold',
    title: t(isCertain ? 'check.certainTitle' : 'check.possibleTitle', { amount: formatMoney(amount) }),
    subtitle: t(isCertain ? 'check.certainMessage' : 'check.possibleMessage'),
  };
}

export function QuickCheckResult({ matches, hasOtherMatch, onEnterFullNumber }) {
  const { t } = useTranslation('manualEntry');
  const heading = useResultHeading(matches, hasOtherMatch);
  const isTallWindow = useIsTallWindow();
  useAnnouncement(heading.title);

  return (
    <Card isCompact style={{ gap: SPACING.sm }}>
      <CardHeading titleVariant={isTallWindow ? 'title' : 'body'} {...heading} />
      {matches.map(({ tier, winningNumber }) => (
        <Row key={winningNumber}>
          <Text color="secondary" style={{ flex: 1 }}>
            {t(`common:tiers.${tier}`)}
          </Text>
          <HighlightedNumber number={winningNumber} matchLength={PRIZE_TIERS.sixth.digitCount} />
        </Row>
      ))}
      {matches.length > 0 && (
        <Button isCompact variant="secondary" label={t('check.enterFullNumber')} onPress={onEnterFullNumber} />
      )}
    </Card>
  );
}

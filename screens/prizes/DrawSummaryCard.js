import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { IconButton } from '../../components/IconButton.js';
import { SPACING } from '../../constants/layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToast } from '../../hooks/useToast.js';
import { selectDrawSummary } from '../../store/draws/slice.js';
import { dismissDrawSummary } from '../../store/draws/thunks.js';

/** Reports, until dismissed, how many invoices the latest draw checked and what they won. */
export function DrawSummaryCard() {
  const { t } = useTranslation('prizes');
  const { formatMoney, formatPeriod } = useFormatters();
  const { showError } = useToast();
  const dispatch = useDispatch();
  const summary = useSelector(selectDrawSummary);
  if (!summary) return null;

  const { periodIds, checkedCount, winCount, prizeTotal } = summary;
  const hasWon = winCount > 0;
  const periods =
    periodIds.length === 1 ? formatPeriod(periodIds[0]) : t('summary.periodCount', { periodCount: periodIds.length });

  function dismissSummary() {
    dispatch(dismissDrawSummary()).catch(showError);
  }

  function openWins() {
    dismissSummary();
    router.navigate('/wins');
  }

  return (
    <Card isCompact tone={hasWon ? 'gold' : undefined}>
      <CardHeading
        icon={hasWon ? 'sparkles' : 'checkmark-done'}
        tone={hasWon ? 'prize' : 'accent'}
        title={hasWon ? t('summary.won', { count: winCount, amount: formatMoney(prizeTotal) }) : t('summary.noWin')}
        subtitle={t('summary.checked', { count: checkedCount, periods })}
        trailing={
          <IconButton
            icon="close"
            size={20}
            color="secondary"
            label={t('summary.dismiss')}
            onPress={dismissSummary}
            style={{ marginHorizontal: -SPACING.md }}
          />
        }
      />
      {hasWon && <Button isCompact variant="card" label={t('summary.openWins')} onPress={openWins} />}
    </Card>
  );
}

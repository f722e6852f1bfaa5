import { useTranslation } from 'react-i18next';
import { computePayout } from '../../domain/claims.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** Returns the descriptions of a prize and of a `getClaim` result that several screens share. */
export function usePrizeTexts() {
  const { t } = useTranslation('prizes');
  const { formatMoney, formatMonthDay } = useFormatters();

  function describePrize({ prizeTier, prizeAmount }) {
    return `${t(`common:tiers.${prizeTier}`)} ${formatMoney(prizeAmount)}`;
  }

  function describePayout({ prizeAmount }) {
    const { withholdingTax, stampTax, netAmount } = computePayout(prizeAmount);
    const amounts = {
      withholdingTax: formatMoney(withholdingTax),
      stampTax: formatMoney(stampTax),
      netAmount: formatMoney(netAmount),
    };
    if (withholdingTax > 0) return t('payout.withheld', amounts);
    return t(stampTax > 0 ? 'payout.stamped' : 'payout.untaxed', amounts);
  }

  function describeDaysLeft(daysLeft) {
    return daysLeft === 0 ? t('lastDay') : t('daysLeft', { count: daysLeft });
  }

  function describeDeadline({ hasStarted, claimStart, claimEnd, daysLeft }) {
    if (!hasStarted) return t('claimWindow', { start: formatMonthDay(claimStart), end: formatMonthDay(claimEnd) });
    return `${t('claimBy', { date: formatMonthDay(claimEnd) })} · ${describeDaysLeft(daysLeft)}`;
  }

  return { describePrize, describePayout, describeDaysLeft, describeDeadline };
}

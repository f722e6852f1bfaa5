import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { OUTCOME_STYLES } from '../constants/outcomes.js';
import { getInvoiceOutcome } from '../domain/claims.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectDraw } from '../store/draws/slice.js';
import { Badge } from './Badge.js';

export function PrizeBadge({ invoice, today }) {
  const { t } = useTranslation('prizes');
  const { formatMoney } = useFormatters();
  const drawPeriod = useSelector((state) => selectDraw(state, invoice.periodId));
  const outcome = getInvoiceOutcome(invoice, drawPeriod, today);
  const prize = invoice.prizeTier
    ? { tier: t(`shortTiers.${invoice.prizeTier}`), amount: formatMoney(invoice.prizeAmount) }
    : {};
  return <Badge tone={OUTCOME_STYLES[outcome].tone} label={t(`outcomes.${outcome}`, prize)} />;
}

import { getVisibleNumber, PRIZE_TIERS } from '../domain/prizes.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { HighlightedNumber } from './HighlightedNumber.js';

const NUMBER_DIGIT_COUNT = 8;

/** Shows an invoice's number with the characters that won its prize highlighted. */
export function InvoiceNumber({ invoice }) {
  const number = useFormatters().formatInvoiceNumber(getVisibleNumber(invoice));
  const digitCount = PRIZE_TIERS[invoice.prizeTier]?.digitCount ?? 0;
  // A cloud-exclusive prize also matches the letters.
  const matchLength = digitCount > NUMBER_DIGIT_COUNT ? number.length : digitCount;
  return <HighlightedNumber number={number} matchLength={matchLength} fontSize={27} />;
}

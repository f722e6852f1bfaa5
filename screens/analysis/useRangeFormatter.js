import { isYearRange } from '../../domain/analysis/ranges.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export function useRangeFormatter() {
  const { formatMonth, formatYear } = useFormatters();
  return (range) => (isYearRange(range) ? formatYear(range) : formatMonth(range));
}

import { getMonthKey } from '../domain/dates.js';
import { useMonthSummaries } from './useMonthSummaries.js';
import { useToday } from './useToday.js';

/** Returns the range of months that covers every invoice and today. */
export function useMonthBounds() {
  const monthKeys = [...Object.keys(useMonthSummaries()), getMonthKey(useToday())].sort();
  return { firstMonthKey: monthKeys[0], lastMonthKey: monthKeys.at(-1) };
}

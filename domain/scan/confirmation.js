import { range, uniq } from 'es-toolkit';
import { z } from 'zod';
import { MAX_AMOUNT, parseAmount } from '../amounts.js';
import { addPeriods, getPeriodId } from '../periods.js';
import { normalizeCode } from '../text.js';

// The current period and those whose prizes can still be claimed.
const RECENT_PERIOD_COUNT = 4;

export const confirmationSchema = z.object({
  number: z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().regex(/^[A-Z]{2}\d{8}$/, 'SCANNED_NUMBER_INVALID')),
  periodId: z.string('SCANNED_PERIOD_REQUIRED'),
  amount: z
    .string()
    .transform((text) => (text.trim() === '' ? null : (parseAmount(text) ?? NaN)))
    .pipe(z.int('SCANNED_AMOUNT_INVALID').min(0).max(MAX_AMOUNT).nullable()),
});

/** Lists the periods to choose from, newest first: the recent ones and the recognized one. */
export function listPeriodChoices(recognizedPeriodId, today) {
  const recentPeriodIds = range(RECENT_PERIOD_COUNT).map((age) => addPeriods(getPeriodId(today), -age));
  return uniq([...recentPeriodIds, recognizedPeriodId].filter(Boolean));
}

/** Applies the user's confirmed `values`. The recognized date is dropped when it is outside the confirmed period. */
export function applyConfirmation(draft, values) {
  const date = draft.date && getPeriodId(draft.date) === values.periodId ? draft.date : null;
  return { ...draft, ...values, date };
}

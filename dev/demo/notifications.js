import { getTaipeiDate } from '../../domain/dates.js';
import { getLastDrawnPeriodId } from '../../domain/periods.js';
import { checkPrize } from '../../domain/prizes.js';
import { createInvoice } from '../../domain/invoices/invoice.js';
import { buildMatchingDigits, buildSampleDraw } from './sampleDraws.js';

/** Builds a payload for each notification type, and the winning invoice that the `win` payload refers to. */
export function buildSampleEvents(now) {
  const periodId = getLastDrawnPeriodId(getTaipeiDate(now.getTime()));
  const draw = buildSampleDraw(periodId);
  const draft = { number: `PU${buildMatchingDigits(draw, 4)}`, periodId, amount: 85, source: 'manual' };
  const invoice = createInvoice(draft, now.toISOString());
  const { prizeTier, prizeAmount } = checkPrize(invoice, draw);
  return {
    invoice,
    payloads: {
      win: { periodId, invoiceId: invoice.id, prizeTier, prizeAmount },
      drawUpdate: { periodId },
      carrierImport: { invoiceCount: 3 },
    },
  };
}

import { uniq } from 'es-toolkit';
import { addMonths } from '../../domain/dates.js';
import { getLastDueMonthKey } from '../../domain/rewards/extraDraws.js';
import { runExtraDraw } from '../../server/extraDraws/runExtraDraw.js';
import { buildDemoInvoices } from './invoices.js';

const OLDER_NUMBERS = [
  ['093', '441', '785'],
  ['127', '359', '901'],
  ['233', '615', '877'],
  ['049', '571', '743'],
];

/** Stores the draws before the latest, which the real job makes. A demo invoice matches the newest of them. */
export async function storeDemoExtraDraws(db, today) {
  const monthKey = addMonths(getLastDueMonthKey(today), -1);
  const invoice = buildDemoInvoices(today).find(({ date }) => date?.startsWith(monthKey));
  const numbersByAge = [uniq(['507', '861', invoice.number.slice(-3)]).sort(), ...OLDER_NUMBERS];
  for (const [index, numbers] of numbersByAge.entries()) await runExtraDraw(db, addMonths(monthKey, -index), numbers);
}

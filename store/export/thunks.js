import { delay, uniq } from 'es-toolkit';
import { buildExportRows } from '../../domain/export/exportRows.js';
import { writeWorkbook } from '../../domain/export/workbook.js';
import { createCodedError } from '../createCodedError.js';
import { readMonthInvoices } from '../invoices/thunks.js';
import { selectSellerResolver } from '../sellers/selectors.js';

// The workbook is built in memory, in one call that blocks JavaScript.
const MAX_ROW_COUNT = 50_000;
// Long enough for React to commit the progress before the next step blocks.
const RENDER_DELAY_MS = 20;
// Building the workbook is the longest step, and reports no progress of its own.
const PROGRESS_BEFORE_WRITE = 0.6;

/**
 * Writes the invoices of `monthKeys`, oldest first, to an .xlsx file in the cache directory, and resolves to
 * `{ uri, fileName, rowCount }`.
 *
 * @param labels See `writeWorkbook`.
 * @param onProgress Receives `{ progress, monthKey }` before each month, and a null `monthKey` before the write.
 */
export function exportInvoices({ monthKeys, labels, onProgress }) {
  return async (dispatch, getState, { services }) => {
    async function reportStep(stepIndex) {
      onProgress({
        progress: (stepIndex / monthKeys.length) * PROGRESS_BEFORE_WRITE,
        monthKey: monthKeys[stepIndex] ?? null,
      });
      await delay(RENDER_DELAY_MS);
    }

    const resolveSeller = selectSellerResolver(getState());
    const rows = [];
    for (const [index, monthKey] of monthKeys.entries()) {
      await reportStep(index);
      const invoices = await dispatch(readMonthInvoices(monthKey));
      for (const invoice of [...invoices].reverse()) rows.push(...buildExportRows(invoice, resolveSeller(invoice)));
      if (rows.length > MAX_ROW_COUNT) {
        throw createCodedError('EXPORT_TOO_LARGE', `export exceeds ${MAX_ROW_COUNT} rows at month ${monthKey}`);
      }
    }

    await reportStep(monthKeys.length);
    const fileName = `piaoji_${uniq([monthKeys[0], monthKeys.at(-1)]).join('_')}.xlsx`;
    const uri = await services.files.writeCacheFile(fileName, await writeWorkbook(rows, labels)).catch((error) => {
      throw createCodedError('EXPORT_WRITE_FAILED', `cannot write "${fileName}": ${error.message}`);
    });
    return { uri, fileName, rowCount: rows.length };
  };
}

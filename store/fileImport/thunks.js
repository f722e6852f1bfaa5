import { noop } from 'es-toolkit';
import { decodeText } from '../../domain/fileImport/decodeText.js';
import { parseInvoiceCsv } from '../../domain/fileImport/parseInvoiceCsv.js';
import { createCodedError } from '../createCodedError.js';
import { importInvoices } from '../invoices/thunks.js';

// About 100,000 rows of the portal's layout.
const MAX_FILE_BYTES = 20 * 1024 * 1024;

/**
 * Reads and then deletes the picker's copy of a document. Resolves to `{ invoices, skippedRows }`, or rejects with
 * the code FILE_TOO_LARGE, FILE_UNREADABLE or FILE_WITHOUT_INVOICES.
 */
export function readInvoiceFile({ uri, size }) {
  return async (_dispatch, _getState, { services: { files } }) => {
    try {
      if (size > MAX_FILE_BYTES) throw createCodedError('FILE_TOO_LARGE', `size ${size} exceeds ${MAX_FILE_BYTES}`);
      const bytes = await files.readBytes(uri).catch((error) => {
        throw createCodedError('FILE_UNREADABLE', error.message);
      });
      const { invoices, skippedRows } = parseInvoiceCsv(decodeText(bytes));
      if (invoices.length === 0 && skippedRows.every(({ reason }) => reason === 'NOT_AN_INVOICE')) {
        throw createCodedError('FILE_WITHOUT_INVOICES', 'the file has no row in a known layout');
      }
      return { invoices, skippedRows };
    } finally {
      // The system clears the cache directory in any case.
      await files.deleteFile(uri).catch(noop);
    }
  };
}

/** Stores the result of `readInvoiceFile`. Resolves to `{ addedCount, duplicateCount, skippedRows }`. */
export function importInvoiceFile({ invoices, skippedRows }, { onProgress } = {}) {
  return async (dispatch) => {
    const { addedCount, duplicateCount, invalidDrafts } = await dispatch(importInvoices(invoices, { onProgress }));
    const invalidRows = invalidDrafts.map(({ number }) => ({
      rowNumber: null,
      reason: 'INVOICE_INVALID',
      text: number,
    }));
    return { addedCount, duplicateCount, skippedRows: [...invalidRows, ...skippedRows] };
  };
}

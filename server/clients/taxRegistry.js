// The Ministry of Finance's registry of active businesses (全國營業(稅籍)登記資料集): a CSV file of about 320 MB.
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import { DOWNLOAD_LIMITS, fetchSuccessfulResponse } from './http.js';

// Business names contain stray quotes. The size limit stops an unclosed one from buffering the rest of the file.
const CSV_OPTIONS = { bom: true, relax_quotes: true, relax_column_count: true, max_record_size: 100_000 };
const COLUMN_NAMES = [
  '統一編號',
  '總機構統一編號',
  '營業人名稱',
  '營業地址',
  '行業代號',
  '行業代號1',
  '行業代號2',
  '行業代號3',
];
const SELLER_ID_PATTERN = /^\d{8}$/;

function findColumnIndexes(header) {
  const missingName = COLUMN_NAMES.find((name) => !header.includes(name));
  if (missingName) throw new Error(`tax registry header has no column "${missingName}"`);
  return COLUMN_NAMES.map((name) => header.indexOf(name));
}

async function* parseBusinesses(records) {
  let columnIndexes;
  for await (const record of records) {
    columnIndexes ??= findColumnIndexes(record);
    const [sellerId, headquartersId, legalName, address, ...industryCodes] = columnIndexes.map(
      (index) => record[index]?.trim() ?? '',
    );
    // This also skips the header and the second row, which holds only the extract date.
    if (SELLER_ID_PATTERN.test(sellerId) && legalName) {
      yield { sellerId, headquartersId, legalName, address, industryCodes };
    }
  }
}

/**
 * Starts the download. Resolves to an async iterable of `{ sellerId, headquartersId, legalName, address, industryCodes }`,
 * where a missing value is ''.
 */
export async function openTaxRegistry(url) {
  const response = await fetchSuccessfulResponse(url, DOWNLOAD_LIMITS);
  // An error of either stream destroys the parser, and so reaches the consumer.
  return parseBusinesses(pipeline(response.body, parse(CSV_OPTIONS), noop));
}

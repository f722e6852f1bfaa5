import { chunk, delay, intersection } from 'es-toolkit';
import { buildSearchText, parseSearchTerms } from '../../domain/invoices/searchText.js';
import { listMonthEntries } from '../database/manifest.js';
import { getLiveRecords } from '../database/shards.js';
import { selectSellerResolver } from '../sellers/selectors.js';

// Indexing this many invoices takes well under one frame.
const INDEX_CHUNK_SIZE = 250;

/** By a month's invoice array, which is replaced whenever the month changes. */
const indexesByInvoices = new WeakMap();

/** An index is one string with a line for each invoice, so that a search is one native scan of it. */
async function getSearchIndex(invoices, resolveSeller) {
  const cachedIndex = indexesByInvoices.get(invoices);
  if (cachedIndex?.resolveSeller === resolveSeller) return cachedIndex;

  const lines = [];
  const invoicesByLineEnd = new Map();
  let textLength = 0;
  for (const invoiceChunk of chunk(invoices, INDEX_CHUNK_SIZE)) {
    // Yields to the event loop, so that key presses are handled while the index is built.
    await delay(0);
    for (const invoice of invoiceChunk) {
      const line = `${buildSearchText(invoice, resolveSeller(invoice).storeName)}\n`;
      lines.push(line);
      textLength += line.length;
      invoicesByLineEnd.set(textLength - 1, invoice);
    }
  }
  const index = { resolveSeller, text: lines.join(''), invoicesByLineEnd };
  indexesByInvoices.set(invoices, index);
  return index;
}

function findMatches({ text, invoicesByLineEnd }, term) {
  const matches = [];
  let offset = text.indexOf(term);
  while (offset !== -1) {
    const lineEnd = text.indexOf('\n', offset);
    matches.push(invoicesByLineEnd.get(lineEnd));
    offset = text.indexOf(term, lineEnd);
  }
  return matches;
}

/**
 * Resolves to the invoices of all months whose store, items, note or number contain every word of `query`, newest
 * first. After `signal` aborts, the result is incomplete.
 */
export function searchInvoices(query, signal) {
  return async (_dispatch, getState, { databaseRef }) => {
    const database = databaseRef.current;
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return [];

    const resolveSeller = selectSellerResolver(getState());
    const matchesByMonth = [];
    for (const { name } of listMonthEntries(database.getManifest().shards)) {
      if (signal?.aborted) break;
      const invoices = getLiveRecords(await database.readShard(name));
      const index = await getSearchIndex(invoices, resolveSeller);
      const matchesByTerm = terms.map((term) => findMatches(index, term));
      matchesByMonth.push(matchesByTerm.reduce((first, second) => intersection(first, second)));
    }
    return matchesByMonth.flat();
  };
}

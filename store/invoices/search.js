import { chunk, delay } from 'es-toolkit';
import { buildSearchText, parseSearchTerms } from '../../domain/invoices/searchText.js';
import { listMonthEntries } from '../database/manifest.js';
import { getLiveRecords } from '../database/shards.js';
import { selectSellerResolver } from '../sellers/selectors.js';

// Indexing this many invoices takes well under one frame.
const INDEX_CHUNK_SIZE = 250;

/** By a month's invoice array, which is replaced whenever the month changes. */
const indexesByInvoices = new WeakMap();

async function getSearchIndex(invoices, resolveSeller) {
  const cachedIndex = indexesByInvoices.get(invoices);
  if (cachedIndex?.resolveSeller === resolveSeller) return cachedIndex;

  const texts = [];
  for (const invoiceChunk of chunk(invoices, INDEX_CHUNK_SIZE)) {
    // Yields to the event loop, so that key presses are handled while the index is built.
    await delay(0);
    texts.push(...invoiceChunk.map((invoice) => buildSearchText(invoice, resolveSeller(invoice).storeName)));
  }
  const index = { resolveSeller, texts };
  indexesByInvoices.set(invoices, index);
  return index;
}

function findMatches(invoices, texts, [firstTerm, ...otherTerms]) {
  return invoices.filter(
    (_invoice, index) => texts[index].includes(firstTerm) && otherTerms.every((term) => texts[index].includes(term)),
  );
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
      const { texts } = await getSearchIndex(invoices, resolveSeller);
      matchesByMonth.push(findMatches(invoices, texts, terms));
    }
    return matchesByMonth.flat();
  };
}

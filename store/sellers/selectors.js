import { createSelector } from '@reduxjs/toolkit';
import { memoize } from 'es-toolkit';
import { indexChainStores } from '../../domain/sellers/indexChainStores.js';
import { selectRecords } from '../records/slice.js';
import { selectChains } from './slice.js';

const selectChainStoreFinder = createSelector([selectChains], (chains) => memoize(indexChainStores(chains)));

/**
 * Returns a function from an invoice to its `{ storeName, category, districtCode }`, each of which can be null.
 * The user's preference for the seller comes first, then the invoice, then the chain store file.
 */
export const selectSellerResolver = createSelector(
  [(state) => selectRecords(state, 'sellerPreferences'), selectChainStoreFinder],
  (sellerPreferences, findChainStore) => {
    const preferencesBySellerId = new Map(sellerPreferences.map((preference) => [preference.id, preference]));
    return (invoice) => {
      const preference = preferencesBySellerId.get(invoice.sellerId);
      const chainStore = findChainStore(invoice.sellerId);
      return {
        storeName: preference?.storeName ?? invoice.storeName ?? chainStore?.storeName ?? null,
        category: preference?.category ?? invoice.category ?? chainStore?.category ?? null,
        districtCode: invoice.districtCode ?? chainStore?.districtCode ?? null,
      };
    };
  },
);

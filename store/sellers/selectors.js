import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../records/slice.js';

/** Returns a function from an invoice to its `{ storeName, category, districtCode }`. */
export const selectSellerResolver = createSelector(
  [(state) => selectRecords(state, 'sellerPreferences')],
  (sellerPreferences) => {
    const preferencesBySellerId = new Map(sellerPreferences.map((preference) => [preference.id, preference]));
    return (invoice) => {
      const preference = preferencesBySellerId.get(invoice.sellerId);
      return {
        storeName: preference?.storeName ?? invoice.storeName,
        category: preference?.category ?? invoice.category,
        districtCode: invoice.districtCode,
      };
    };
  },
);

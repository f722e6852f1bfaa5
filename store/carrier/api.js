import { api } from '../api.js';

export const carrierApi = api.enhanceEndpoints({ addTagTypes: ['MobileBarcode', 'Carriers'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the member's mobile barcode, or null when none is set. */
    getMobileBarcode: build.query({
      query: () => ({ url: '/mobile-barcode' }),
      transformResponse: ({ mobileBarcode }) => mobileBarcode,
      providesTags: ['MobileBarcode'],
    }),
  }),
});

import { api } from '../api.js';

export const PRIZE_ACCOUNT_URL = '/prize-account';

export const prizeAccountApi = api.enhanceEndpoints({ addTagTypes: ['MobileBarcode'] }).injectEndpoints({
  endpoints: (build) => ({
    // The account belongs to a mobile barcode, and is pending again under another one.
    getPrizeAccount: build.query({ query: () => ({ url: PRIZE_ACCOUNT_URL }), providesTags: ['MobileBarcode'] }),
  }),
});

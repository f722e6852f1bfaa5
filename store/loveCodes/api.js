import { api } from '../api.js';

export const loveCodesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLoveCodes: build.query({
      query: () => ({ url: '/love-codes' }),
      transformResponse: ({ loveCodes }) => loveCodes,
    }),
  }),
});

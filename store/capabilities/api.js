import { api } from '../api.js';

const capabilitiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to `{ carrier, billPay, passwordReset }`: the optional features that the server has configured. */
    getCapabilities: build.query({ query: () => ({ url: '/capabilities' }) }),
  }),
});

export const { useGetCapabilitiesQuery } = capabilitiesApi;

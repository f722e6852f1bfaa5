import { api } from '../api.js';

export const PRIZE_ACCOUNT_URL = '/prize-account';

export const prizeAccountApi = api.injectEndpoints({
  endpoints: (build) => ({ getPrizeAccount: build.query({ query: () => ({ url: PRIZE_ACCOUNT_URL }) }) }),
});

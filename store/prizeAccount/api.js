import { api, requestData } from '../api.js';

const PATH = '/prize-account';

export const prizeAccountApi = api.injectEndpoints({
  endpoints: (build) => ({ getPrizeAccount: build.query({ query: () => ({ url: PATH }) }) }),
});

/** Each change responds with the account, which is in the cache by the time the thunk resolves. */
function changePrizeAccount(method, data) {
  return async (dispatch) => {
    const account = await dispatch(requestData({ method, url: PATH, data }));
    dispatch(prizeAccountApi.util.upsertQueryEntries([{ endpointName: 'getPrizeAccount', value: account }]));
  };
}

export function savePrizeAccount({ bankCode, accountNumber }) {
  return changePrizeAccount('PUT', { bankCode, accountNumber });
}

/** `status` is `active` or `rejected`. */
export function confirmPrizeAccount(status) {
  return changePrizeAccount('PATCH', { status });
}

export function deletePrizeAccount() {
  return changePrizeAccount('DELETE');
}

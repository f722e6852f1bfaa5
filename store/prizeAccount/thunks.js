import { requestData } from '../api.js';
import { PRIZE_ACCOUNT_URL, prizeAccountApi } from './api.js';

/** Each change responds with the account, which is in the cache by the time the thunk resolves. */
function changePrizeAccount(method, data) {
  return async (dispatch) => {
    const account = await dispatch(requestData({ method, url: PRIZE_ACCOUNT_URL, data }));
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

import { api } from '../api.js';
import { accountOpened } from './slice.js';

/** Replaces the previous account's data in the store with that of `accountId`. */
export function openAccount(accountId) {
  return async (dispatch) => {
    dispatch(api.util.resetApiState());
    dispatch(accountOpened({ accountId }));
  };
}

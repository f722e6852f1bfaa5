import { createApi } from '@reduxjs/toolkit/query/react';
import { toApiError } from '../services/api/toApiError.js';
import { createCodedError } from './createCodedError.js';
import { selectToken, selectUser, sessionExpired } from './session/slice.js';

/**
 * Sends an axios request `config` with the session's token.
 * Resolves to `{ data }` or `{ error: { status, code, message } }`, and never rejects.
 */
export function sendRequest(config) {
  return async (dispatch, getState, { services }) => {
    const token = selectToken(getState());
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...config.headers };
    try {
      const { data } = await services.api.request({ ...config, headers });
      return { data };
    } catch (axiosError) {
      const error = toApiError(axiosError);
      // A late refusal of an earlier session's token says nothing about the current one.
      const isCurrentToken = Boolean(token) && token === selectToken(getState());
      if (error.code === 'UNAUTHORIZED' && isCurrentToken) dispatch(sessionExpired());
      return { error };
    }
  };
}

/**
 * Resolves to the response body of the axios request `config`, or rejects with its `{ status, code, message }`.
 * It also rejects when the member has signed out meanwhile, so that no caller stores the body under the next account.
 */
export function requestData(config) {
  return async (dispatch, getState) => {
    const userId = selectUser(getState())?.id;
    const { data, error } = await dispatch(sendRequest(config));
    if (error) throw Object.assign(new Error(error.message), error);
    if (userId && userId !== selectUser(getState())?.id) {
      throw createCodedError('UNAUTHORIZED', `The session ended during the request to "${config.url}"`);
    }
    return data;
  };
}

/** Features add their endpoints with `injectEndpoints`. An endpoint's `query` returns an axios request config. */
export const api = createApi({
  baseQuery: (config, { dispatch, signal }) => dispatch(sendRequest({ ...config, signal })),
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});

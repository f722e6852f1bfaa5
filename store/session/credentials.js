// These are thunks instead of RTK Query mutations, which would put passwords into Redux actions.
import { requestData } from '../api.js';
import { startSession } from './thunks.js';

function requestSession(url, data) {
  return async (dispatch) => {
    await dispatch(startSession(await dispatch(requestData({ method: 'POST', url, data }))));
  };
}

export function signIn({ email, password }) {
  return requestSession('/auth/login', { email, password });
}

export function registerMember({ email, password, displayName }) {
  return requestSession('/auth/register', { email, password, displayName });
}

export function requestResetCode({ email, language }) {
  return requestData({ method: 'POST', url: '/auth/reset-code', data: { email, language } });
}

/** Sets a new password with a mailed code, and signs in. */
export function resetPassword({ email, code, newPassword }) {
  return requestSession('/auth/reset-password', { email, code, newPassword });
}

export function changePassword({ currentPassword, newPassword }) {
  return requestData({ method: 'POST', url: '/auth/change-password', data: { currentPassword, newPassword } });
}

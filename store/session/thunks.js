import { isEqual } from 'es-toolkit';
import { getVerifyCodeKey, SESSION_KEY } from '../../services/secureKeys.js';
import { GUEST_ACCOUNT_ID } from '../account/slice.js';
import { eraseAccountData, openAccount } from '../account/thunks.js';
import { api, requestData, sendRequest } from '../api.js';
import { countUnsentChanges } from '../database/manifest.js';
import { parseJson } from '../storage/jsonStorage.js';
import { getDeviceKey } from '../storage/keys.js';
import { writeFailed } from '../storage/slice.js';
import {
  selectIsSessionExpired,
  selectToken,
  selectUser,
  sessionEnded,
  sessionStarted,
  userReceived,
} from './slice.js';

// This entry decides who is signed in. The iOS keychain outlives an uninstall, so a token alone is not a session.
const USER_KEY = getDeviceKey('user');

/** Loads the stored session into the session slice, without waiting for the network. */
export function restoreSession() {
  return async (dispatch, _getState, { services, jsonStorage }) => {
    const user = await jsonStorage.readValue(USER_KEY);
    if (!user) return;
    // A token that cannot be decrypted, as after restoring a backup to another phone, is an expired session.
    const credentials = parseJson(await services.secureStore.getItem(SESSION_KEY).catch(() => null));
    dispatch(sessionStarted({ user, token: credentials?.userId === user.id ? credentials.token : null }));
  };
}

/** Stores a session that the server has issued, and opens its account. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { services, jsonStorage }) => {
    const previousUserId = selectUser(getState())?.id;
    // Another member can sign in while a session is expired, which must leave as little behind as a sign-out.
    if (previousUserId && previousUserId !== user.id) await dispatch(signOut());
    const wasExpired = selectIsSessionExpired(getState());
    await services.secureStore.setItem(SESSION_KEY, JSON.stringify({ userId: user.id, token }));
    await jsonStorage.writeValue(USER_KEY, user);
    dispatch(sessionStarted({ user, token }));
    // Repeats the queries that were refused without a token.
    if (wasExpired) dispatch(api.util.resetApiState());
    await dispatch(openAccount(user.id));
  };
}

function endSession(userId) {
  return async (dispatch, _getState, { services, jsonStorage }) => {
    await services.secureStore.removeItem(getVerifyCodeKey(userId));
    await services.secureStore.removeItem(SESSION_KEY);
    await jsonStorage.removeValue(USER_KEY);
    dispatch(sessionEnded());
    await dispatch(openAccount(GUEST_ACCOUNT_ID));
  };
}

function revokeToken(token) {
  return sendRequest({ method: 'POST', url: '/auth/logout', data: {}, headers: { Authorization: `Bearer ${token}` } });
}

/** Signs out, also offline. The account's data is erased, unless it has unsent changes for the next sign-in to send. */
export function signOut() {
  return async (dispatch, getState, { databaseRef }) => {
    const userId = selectUser(getState()).id;
    const token = selectToken(getState());
    const database = databaseRef.current;
    await dispatch(endSession(userId));
    // Not awaited: the device has deleted the token, whether or not the server can be reached to revoke it.
    if (token) dispatch(revokeToken(token));
    // The database is closed by now, so no change can be queued after this check.
    if (countUnsentChanges(database.getManifest()) === 0) await dispatch(eraseAccountData(userId));
  };
}

/** Asks the server to delete the account, then signs out and erases the account's data from the device. */
export function deleteAccount() {
  return async (dispatch, getState) => {
    const userId = selectUser(getState()).id;
    await dispatch(requestData({ method: 'POST', url: '/deletion-requests', data: {} }));
    await dispatch(endSession(userId));
    await dispatch(eraseAccountData(userId));
  };
}

export function storeUser(user) {
  return async (dispatch, getState, { jsonStorage }) => {
    const currentUser = selectUser(getState());
    // A response can arrive after its member has signed out.
    if (user.id !== currentUser?.id || isEqual(user, currentUser)) return;
    dispatch(userReceived(user));
    await jsonStorage.writeValue(USER_KEY, user).catch(() => dispatch(writeFailed()));
  };
}

/** Fetches the member's coins, titles and settings. Never rejects: after a failure the stored ones stay. */
export function refreshUser() {
  return async (dispatch, getState) => {
    if (!selectToken(getState())) return;
    const previousUser = selectUser(getState());
    const { data: user } = await dispatch(sendRequest({ url: '/me' }));
    // A change that was stored during the request can be newer than this response.
    if (selectUser(getState()) !== previousUser) await dispatch(refreshUser());
    else if (user) await dispatch(storeUser(user));
  };
}

/** Saves `displayName` or `pushEnabled` on the server, then on the device. */
export function updateUser(changes) {
  return async (dispatch) => {
    await dispatch(storeUser(await dispatch(requestData({ method: 'PATCH', url: '/me', data: changes }))));
  };
}

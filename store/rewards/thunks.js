import { requestData } from '../api.js';
import { selectUser } from '../session/slice.js';
import { refreshUser, storeUser } from '../session/thunks.js';
import { REWARD_TAGS, rewardsApi } from './api.js';

const { invalidateTags, updateQueryData } = rewardsApi.util;

/** Fetches the balance, and every rewards query that is on screen, again. Never rejects. */
export function refreshRewards() {
  return (dispatch) => {
    dispatch(invalidateTags(REWARD_TAGS));
    return dispatch(refreshUser());
  };
}

/** Stores `changes` that the server has confirmed, so that they show even if the next `GET /me` fails. */
function patchUser(changes) {
  return (dispatch, getState) => dispatch(storeUser({ ...selectUser(getState()), ...changes }));
}

/** Refreshes after a failure too: a refusal means outdated data, and a request that timed out may have been applied. */
function sendChange(config) {
  return async (dispatch) => {
    try {
      const response = await dispatch(requestData({ method: 'POST', data: {}, ...config }));
      if (response.coins !== undefined) await dispatch(patchUser({ coins: response.coins }));
      return response;
    } finally {
      dispatch(refreshRewards());
    }
  };
}

/** The server pays each reward once whatever the key, so a retry needs no stable one. */
function requestPayout(config) {
  return (dispatch, _getState, { services }) =>
    dispatch(sendChange({ ...config, headers: { 'Idempotency-Key': services.crypto.randomUUID() } }));
}

/** Shows confirmed `changes` before the refresh arrives. `findRecord` selects their target in the cached response. */
function patchCache(endpointName, changes, findRecord = (response) => response) {
  return updateQueryData(endpointName, undefined, (response) => {
    const record = response && findRecord(response);
    if (record) Object.assign(record, changes);
  });
}

/** Resolves to `{ rewardCoins, hasNewTitle }`. */
export function claimTask(taskId) {
  return async (dispatch) => {
    const payout = await dispatch(requestPayout({ url: `/tasks/${taskId}/claim` }));
    dispatch(patchCache('getTasks', { state: 'claimed' }, ({ tasks }) => tasks.find(({ id }) => id === taskId)));
    return payout;
  };
}

export function redeemReferralCode(code) {
  return async (dispatch) => {
    const payout = await dispatch(requestPayout({ url: '/referral/redeem', data: { code } }));
    dispatch(patchCache('getReferral', { hasRedeemed: true }));
    return payout;
  };
}

export function patchPet(changes) {
  return patchCache('getPet', changes);
}

export function collectPetGift() {
  return async (dispatch) => {
    const payout = await dispatch(requestPayout({ url: '/pet/gift' }));
    dispatch(patchPet({ isGiftCollected: true }));
    return payout;
  };
}

/** Resolves to `{ coins, pet, orderId }`. A retry with the same `idempotencyKey` is charged once. */
export function buyItem(item, idempotencyKey) {
  return async (dispatch) => {
    const data = { itemId: item.id, expectedPriceCoins: item.priceCoins };
    const purchase = await dispatch(
      sendChange({ url: '/shop/buy', data, headers: { 'Idempotency-Key': idempotencyKey } }),
    );
    dispatch(patchCache('getShop', { isOwned: !purchase.pet }, ({ items }) => items.find(({ id }) => id === item.id)));
    return purchase;
  };
}

/** Reveals an offer's `code` and `url`. */
export function redeemOffer(offerId) {
  return async (dispatch) => {
    const offer = await dispatch(sendChange({ url: `/offers/${offerId}/use` }));
    dispatch(patchCache('getOffers', offer, ({ offers }) => offers.find(({ id }) => id === offerId)));
  };
}

export function saveDelivery(orderId, delivery) {
  return async (dispatch) => {
    const order = await dispatch(sendChange({ method: 'PUT', url: `/orders/${orderId}/delivery`, data: delivery }));
    dispatch(patchCache('getOrders', order, ({ orders }) => orders.find(({ id }) => id === orderId)));
  };
}

function saveUserSelection(url, data, userChanges) {
  return async (dispatch) => {
    await dispatch(requestData({ method: 'PUT', url, data }));
    await dispatch(patchUser(userChanges));
  };
}

export function applyTheme(themeId) {
  return saveUserSelection('/me/theme', { themeId }, { themeId });
}

export function applyTitle(titleId) {
  return saveUserSelection('/me/title', { titleId }, { selectedTitle: titleId });
}

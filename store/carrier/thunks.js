// These are thunks instead of RTK Query mutations, which would put the verification code into Redux actions.
import { redactCarrierId } from '../../domain/carrier/carrierTypes.js';
import { getVerifyCodeKey } from '../../services/secureKeys.js';
import { requestData } from '../api.js';
import { createCodedError } from '../createCodedError.js';
import { selectIsOnline } from '../network.js';
import { selectUser } from '../session/slice.js';
import { carrierApi } from './api.js';

const selectBarcodeQuery = carrierApi.endpoints.getMobileBarcode.select();

/** Sends a request that answers with the mobile barcode, and shows that answer without another round trip. */
function requestBarcodeChange(config) {
  return async (dispatch) => {
    const { mobileBarcode } = await dispatch(requestData(config));
    dispatch(carrierApi.util.upsertQueryEntries([{ endpointName: 'getMobileBarcode', value: mobileBarcode }]));
    dispatch(carrierApi.util.invalidateTags(['MobileBarcode', 'Carriers']));
  };
}

/** The device keeps its own copy of `verifyCode` for the Ministry's link page, because the server never returns it. */
export function saveMobileBarcode({ code, verifyCode }) {
  return async (dispatch, getState, { services }) => {
    const key = getVerifyCodeKey(selectUser(getState()).id);
    await dispatch(requestBarcodeChange({ method: 'PUT', url: '/mobile-barcode', data: { code, verifyCode } }));
    if (!selectBarcodeQuery(getState()).data?.verifyCodeStored) await services.secureStore.removeItem(key);
    else if (verifyCode) await services.secureStore.setItem(key, verifyCode);
  };
}

function deleteWithVerifyCode(url) {
  return async (dispatch, getState, { services }) => {
    const key = getVerifyCodeKey(selectUser(getState()).id);
    await dispatch(requestBarcodeChange({ method: 'DELETE', url }));
    await services.secureStore.removeItem(key);
  };
}

export function removeMobileBarcode() {
  return deleteWithVerifyCode('/mobile-barcode');
}

export function removeVerifyCode() {
  return deleteWithVerifyCode('/mobile-barcode/verify-code');
}

/** Asks the server for an import, whose invoices arrive by sync. Does nothing offline or without a verification code. */
export function requestImport() {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState()) || !selectBarcodeQuery(getState()).data?.verifyCodeStored) return;
    try {
      await dispatch(requestBarcodeChange({ method: 'POST', url: '/mobile-barcode/import', data: {} }));
    } catch (error) {
      dispatch(carrierApi.util.invalidateTags(['MobileBarcode']));
      throw error;
    }
  };
}

/**
 * Starts linking a new carrier, or a stored one again if `carrier` has an `id`. Resolves to `{ carrierId, verifyCode }`.
 * Rejects with the code VERIFY_CODE_REQUIRED when this device or the server lacks the current verification code.
 */
export function startCarrierLink(carrier) {
  return async (dispatch, getState, { services }) => {
    const key = getVerifyCodeKey(selectUser(getState()).id);
    // An entry that cannot be decrypted, as after restoring a backup to another phone, is a missing one.
    const verifyCode = await services.secureStore.getItem(key).catch(() => null);
    if (!verifyCode) throw createCodedError('VERIFY_CODE_REQUIRED', 'the secure store has no verifyCode');

    const details = { ...carrier, externalId: redactCarrierId(carrier.kind, carrier.externalId) };
    const request = carrier.id
      ? { url: `/carriers/${carrier.id}/retry`, data: { verifyCode } }
      : { url: '/carriers', data: { ...details, verifyCode } };
    try {
      const { id } = await dispatch(requestData({ method: 'POST', ...request }));
      return { carrierId: id, verifyCode };
    } finally {
      dispatch(carrierApi.util.invalidateTags(['Carriers', 'MobileBarcode']));
    }
  };
}

// What the routes that call the platform while the app waits have in common.
import { createPlatformClient } from '../clients/platform/createPlatformClient.js';
import { PLATFORM_CODES, PlatformError } from '../clients/platform/errors.js';
import { ApiError } from '../core/errors.js';

// Three attempts must end before the app's timeout of 15 seconds.
const INTERACTIVE_TIMEOUT_MS = 4_000;

export function createInteractiveClient({ config, log }) {
  return createPlatformClient({ config, log, timeoutMs: INTERACTIVE_TIMEOUT_MS });
}

export function assertCarrierCapability({ capabilities }) {
  if (!capabilities.carrier) throw new ApiError(503, 'CARRIER_UNAVAILABLE', 'PLATFORM_API_KEY is not configured');
}

/** A Fastify error handler that converts a PlatformError, and passes every error on to the server's handler. */
export function convertPlatformError(error, request) {
  if (!(error instanceof PlatformError)) throw error;
  if (error.code === PLATFORM_CODES.wrongVerifyCode) {
    throw new ApiError(422, 'VERIFY_CODE_WRONG', 'the platform refused verifyCode for this code');
  }
  if (error.code === PLATFORM_CODES.barcodeNotFound) {
    throw new ApiError(422, 'MOBILE_BARCODE_NOT_FOUND', 'the platform has no mobile barcode with this code');
  }
  request.log.error({ err: error }, 'platform request failed');
  throw new ApiError(503, 'PLATFORM_UNAVAILABLE', 'the e-invoice platform did not complete the request');
}

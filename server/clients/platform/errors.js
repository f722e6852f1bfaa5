/** The response codes that callers branch on. */
export const PLATFORM_CODES = {
  success: 200,
  rateLimited: 429,
  periodNotFound: 901,
  invalidPeriod: 902,
  invalidParameter: 903,
  barcodeNotFound: 910,
  detailNotFound: 915,
  wrongVerifyCode: 919,
  quotaExceeded: 950,
  morePages: 996,
};

// System error, JSON error, stale timeStamp, signature error (also sent intermittently) and unknown error.
const TRANSIENT_CODES = [500, 900, 951, 954, 999];

/** A failed platform request. `code` is the platform's, or null when no valid response arrived. */
export class PlatformError extends Error {
  constructor(action, code, reason, options) {
    super(`platform action ${action} failed: ${reason}`, options);
    this.name = 'PlatformError';
    this.code = code;
    this.isTransient = code === null || TRANSIENT_CODES.includes(code);
  }
}

export function hasPlatformCode(error, ...codes) {
  return error instanceof PlatformError && codes.includes(error.code);
}

/** The verification code of every mobile barcode on the fake platform, until a test or the dev panel changes it. */
export const FAKE_VERIFY_CODE = 'Piaoji&2026';

import { z } from 'zod';
import { normalizeDashes, normalizeText } from '../text.js';

export const MOBILE_BARCODE_CARD_TYPE = '3J0002';
export const PORTAL_URL = 'https://www.einvoice.nat.gov.tw/';

const MAX_VERIFY_CODE_LENGTH = 64;

/** Unlike in other codes, a dash is part of a mobile barcode. Keyboards substitute typographic dashes and "。". */
function normalizeMobileBarcode(text) {
  return normalizeDashes(normalizeText(text)).replaceAll(' ', '').replaceAll('。', '.').toUpperCase();
}

const mobileBarcodeSchema = z
  .string('MOBILE_BARCODE_INVALID')
  .overwrite(normalizeMobileBarcode)
  .regex(/^\/[0-9A-Z.+-]{7}$/, 'MOBILE_BARCODE_INVALID');

/** The Ministry has changed the format of verification codes over time, so only the platform can reject one. */
export const verifyCodeSchema = z.string().overwrite(normalizeText).max(MAX_VERIFY_CODE_LENGTH, 'VERIFY_CODE_WRONG');

/** `verifyCode` may be empty or omitted: showing the barcode does not need it. */
export const barcodeSetupSchema = z.object({ code: mobileBarcodeSchema, verifyCode: verifyCodeSchema.optional() });

export const verifyCodeFormSchema = z.object({ verifyCode: verifyCodeSchema.min(1, 'VERIFY_CODE_REQUIRED') });

// Schemas of typed values that several forms share. `errorCode` is the message of every failure.
import { z } from 'zod';
import { normalizeCode, normalizeText } from './text.js';

// A mobile number, or a landline number with its area code.
const PHONE_NUMBER_PATTERN = /^0(9\d{8}|[2-8]\d{7,8})$/;

function normalizePhoneNumber(text) {
  return normalizeCode(text)
    .replace(/[().]/g, '')
    .replace(/^\+?8860?/, '0');
}

/** A Chinese keyboard types "。" for the full stop, and NFKC leaves it unchanged. */
function normalizeEmail(text) {
  return normalizeText(text).replaceAll('。', '.').toLowerCase();
}

/** An identifier that matches `pattern` after `normalizeCode`. */
export function createCodeSchema(pattern, errorCode) {
  return z.string(errorCode).overwrite(normalizeCode).regex(pattern, errorCode);
}

export function createPhoneNumberSchema(errorCode) {
  return z.string(errorCode).overwrite(normalizePhoneNumber).regex(PHONE_NUMBER_PATTERN, errorCode);
}

export function createEmailSchema(maxLength, errorCode) {
  return z
    .string(errorCode)
    .overwrite(normalizeEmail)
    .max(maxLength, { error: errorCode, abort: true })
    .regex(z.regexes.email, errorCode);
}

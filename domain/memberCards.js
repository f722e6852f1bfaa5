import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { storeNameSchema } from './invoices/schema.js';
import { RECORD_SCHEMAS } from './sync/records.js';
import { normalizeCode, normalizeText } from './text.js';

const symbologySchema = RECORD_SCHEMAS.memberCards.shape.symbology;
export const SYMBOLOGIES = symbologySchema.options;

const EAN13_LENGTH = 13;
const DIGIT_GROUPS_PATTERN = /^[\d ]+$/;

function hasValidCheckDigit(digits) {
  return sumBy([...digits], (digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3)) % 10 === 0;
}

// The maximum lengths keep a module wide enough to scan on a small phone.
const NUMBER_RULES = {
  code128: {
    CARD_CODE128_CHARACTERS: (text) => /^[\x20-\x7e]+$/.test(text),
    CARD_CODE128_TOO_LONG: (text) => text.length <= 32,
  },
  code39: {
    CARD_CODE39_CHARACTERS: (text) => /^[0-9A-Z .$/+%-]+$/.test(text),
    CARD_CODE39_TOO_LONG: (text) => text.length <= 24,
  },
  ean13: {
    CARD_EAN13_CHARACTERS: (text) => /^\d+$/.test(text),
    CARD_EAN13_LENGTH: (text) => text.length === EAN13_LENGTH,
    CARD_EAN13_CHECK_DIGIT: hasValidCheckDigit,
  },
  qr: {
    // A scanner substitutes U+FFFD for binary content, which a new QR code could not reproduce.
    CARD_QR_CHARACTERS: (text) => !/[\0\ufffd\ud800-\udfff]/u.test(text),
    CARD_QR_TOO_LONG: (text) => text.length <= 300,
  },
};

/** Returns the error code of the first rule of `symbology` that `cardNumber` breaks, or undefined. */
export function findCardNumberError({ symbology, cardNumber }) {
  if (cardNumber === '') return 'CARD_NUMBER_REQUIRED';
  return Object.entries(NUMBER_RULES[symbology]).find(([, isValid]) => !isValid(cardNumber))?.[0];
}

/** Returns the text to encode for a typed `cardNumber`. `exactNumber`, a scanned or saved number, is never altered. */
export function normalizeCardNumber({ symbology, cardNumber, exactNumber }) {
  if (cardNumber === exactNumber) return cardNumber;
  const text = normalizeText(cardNumber);
  // Cards print their digits in groups, but encode them without the spaces.
  if (symbology === 'ean13' || DIGIT_GROUPS_PATTERN.test(text)) return normalizeCode(text);
  if (symbology === 'code39') return text.toUpperCase().replace(/^\*(.+)\*$/, '$1');
  return symbology === 'qr' ? cardNumber.trim() : text;
}

/** Returns the card number in a scanned barcode. A 12-digit UPC-A is an EAN-13 without its leading zero. */
export function getScannedCardFields({ type, text }) {
  if (type === 'ean13' || type === 'upc_a') return { symbology: 'ean13', cardNumber: text.padStart(EAN13_LENGTH, '0') };
  return { symbology: type, cardNumber: text };
}

export const cardFormSchema = z
  .object({
    storeName: storeNameSchema.trim().min(1, 'CARD_STORE_REQUIRED'),
    cardNumber: z.string(),
    exactNumber: z.string().nullish(),
    symbology: symbologySchema,
    color: z.string().nullable(),
  })
  .overwrite((values) => ({ ...values, cardNumber: normalizeCardNumber(values) }))
  .superRefine((values, context) => {
    const message = findCardNumberError(values);
    if (message) context.addIssue({ code: 'custom', path: ['cardNumber'], message });
  });

import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { createCodeSchema, createEmailSchema, createPhoneNumberSchema } from '../inputSchemas.js';
import { createTextSchema } from '../sync/fields.js';
import { normalizeCode, normalizeText } from '../text.js';
import { CARD_TYPE_PATTERN, UTILITY_NUMBER_PATTERN } from './utilityBarcodes.js';

export const MAX_LABEL_LENGTH = 40;
const MAX_ACCOUNT_LENGTH = 100;

function hasLuhnChecksum(digits) {
  const products = [...digits].reverse().map((digit, index) => Number(digit) * (1 + (index % 2)));
  return sumBy(products, (product) => (product > 9 ? product - 9 : product)) % 10 === 0;
}

function isCardNumberOrLastDigits(text) {
  return /^\d{4}$/.test(text) || (/^\d{13,19}$/.test(text) && hasLuhnChecksum(text));
}

const cardTypeSchema = createCodeSchema(CARD_TYPE_PATTERN, 'CARRIER_TYPE_INVALID');
const labelSchema = createTextSchema(MAX_LABEL_LENGTH, 'CARRIER_LABEL_TOO_LONG')
  .trim()
  .min(1, 'CARRIER_LABEL_REQUIRED');

const FIELDS_BY_KIND = {
  transitCard: {
    externalId: createCodeSchema(/^\d{6,20}$/, 'CARRIER_CARD_NUMBER_INVALID'),
    nfcTagId: createCodeSchema(/^([0-9A-F]{2}){4,10}$/).optional(),
  },
  creditCard: {
    externalId: z.string().overwrite(normalizeCode).refine(isCardNumberOrLastDigits, 'CARRIER_CREDIT_CARD_INVALID'),
  },
  telecom: { externalId: createPhoneNumberSchema('CARRIER_PHONE_INVALID') },
  utility: { cardType: cardTypeSchema, externalId: createCodeSchema(UTILITY_NUMBER_PATTERN, 'CARRIER_NUMBER_INVALID') },
  ecommerce: {
    externalId: createTextSchema(MAX_ACCOUNT_LENGTH, 'CARRIER_ACCOUNT_INVALID')
      .overwrite(normalizeText)
      .min(1, 'CARRIER_ACCOUNT_INVALID'),
  },
  crossBorderEmail: { externalId: createEmailSchema(MAX_ACCOUNT_LENGTH, 'CARRIER_EMAIL_INVALID') },
};

export const carrierSchema = z.discriminatedUnion(
  'kind',
  Object.entries(FIELDS_BY_KIND).map(([kind, fields]) =>
    z.object({ kind: z.literal(kind), label: labelSchema, cardType: cardTypeSchema.optional(), ...fields }),
  ),
);

export const carrierRenameSchema = z.object({ label: labelSchema });

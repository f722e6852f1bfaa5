import { z } from 'zod';
import { createCodeSchema, createPhoneNumberSchema } from '../inputSchemas.js';
import { normalizeText } from '../text.js';

export const ORDER_STATUSES = ['awaitingAddress', 'processing', 'shipped', 'cancelled'];
/** In these statuses the member can change the delivery details, and an operator can cancel. */
export const OPEN_ORDER_STATUSES = ['awaitingAddress', 'processing'];

const POSTAL_CODE_PATTERN = /^[1-9]\d{2}(\d{2,3})?$/;

/** Operators print these fields in a terminal, so control characters and unpaired surrogates are removed. */
function normalizeLine(text) {
  return normalizeText(text.replace(/[\p{Cc}\p{Cs}]/gu, ' '));
}

export const deliverySchema = z.object({
  recipientName: z
    .string('RECIPIENT_REQUIRED')
    .overwrite(normalizeLine)
    .min(1, 'RECIPIENT_REQUIRED')
    .max(50, 'RECIPIENT_TOO_LONG'),
  phone: createPhoneNumberSchema('DELIVERY_PHONE_INVALID'),
  postalCode: createCodeSchema(POSTAL_CODE_PATTERN, 'POSTAL_CODE_INVALID'),
  address: z
    .string('ADDRESS_INCOMPLETE')
    .overwrite(normalizeLine)
    .min(6, 'ADDRESS_INCOMPLETE')
    .max(200, 'ADDRESS_TOO_LONG'),
});

import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { bankAccountSchema } from '../bankAccounts.js';
import { normalizeCode } from '../text.js';

// The second character is 1 or 2 on a national ID, and 8 or 9 on a resident certificate.
const NATIONAL_ID_PATTERN = /^[A-Z][1289]\d{8}$/;
// The letters in the order of their two-digit values, from 10.
const REGION_LETTERS = 'ABCDEFGHJKLMNPQRSTUVXYWZIO';
const DIGIT_WEIGHTS = [1, 9, 8, 7, 6, 5, 4, 3, 2, 1, 1];

function isValidNationalId(text) {
  if (!NATIONAL_ID_PATTERN.test(text)) return false;
  const digits = `${REGION_LETTERS.indexOf(text[0]) + 10}${text.slice(1)}`;
  return sumBy(DIGIT_WEIGHTS, (weight, index) => weight * Number(digits[index])) % 10 === 0;
}

/** A demand-deposit account to pay from. The bank checks that `nationalId` is its holder's. */
export const debitAccountSchema = bankAccountSchema.extend({
  nationalId: z.string('HOLDER_ID_INVALID').overwrite(normalizeCode).refine(isValidNationalId, 'HOLDER_ID_INVALID'),
});

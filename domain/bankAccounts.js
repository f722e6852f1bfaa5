import { z } from 'zod';
import { createCodeSchema } from './inputSchemas.js';

const VISIBLE_DIGIT_COUNT = 4;

/** The banks that the picker lists and the locales name. Any other 3-digit code is accepted too. */
export const MAIN_BANK_CODES =
  '700 004 005 006 007 008 009 011 012 013 017 050 052 103 803 805 806 807 808 809 810 812 822 823 824'.split(' ');

export const bankAccountSchema = z.object({
  bankCode: createCodeSchema(/^\d{3}$/, 'BANK_CODE_INVALID'),
  accountNumber: createCodeSchema(/^\d{8,16}$/, 'ACCOUNT_NUMBER_INVALID'),
});

/** Returns "****6789", whatever the length of `accountNumber`. */
export function maskAccountNumber(accountNumber) {
  return `****${accountNumber.slice(-VISIBLE_DIGIT_COUNT)}`;
}

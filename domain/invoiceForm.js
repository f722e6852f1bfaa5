import { z } from 'zod';
import { MAX_AMOUNT, parseAmount } from './amounts.js';
import { parseDate } from './dates.js';
import { createCodeSchema } from './inputSchemas.js';
import { noteSchema, storeNameSchema } from './invoices/schema.js';
import { getPeriodId } from './periods.js';
import { normalizeCode } from './text.js';

/** Text that is null when blank, and otherwise parsed by `parseText`, which returns null for invalid text. */
function createOptionalTextSchema(parseText, errorCode) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parseText(text) !== null, errorCode)
    .transform((text) => (text === '' ? null : parseText(text)));
}

/** Three digits after a point are ambiguous in a typed amount: "1.000" may be one thousand. */
function parseTypedAmount(text) {
  return /\.\d{3}/.test(normalizeCode(text)) ? null : parseAmount(text);
}

const amountSchema = createOptionalTextSchema(parseTypedAmount, 'INVOICE_AMOUNT_INVALID').pipe(
  z.int('INVOICE_AMOUNT_INVALID').min(0, 'INVOICE_AMOUNT_INVALID').max(MAX_AMOUNT, 'INVOICE_AMOUNT_INVALID').nullable(),
);

/** Parses the values of an invoice form into a draft without `source`. The date, when given, decides the period. */
export function createInvoiceFormSchema(today) {
  const dateSchema = createOptionalTextSchema(parseDate, 'INVOICE_DATE_INVALID').refine(
    (date) => date === null || date <= today,
    'INVOICE_DATE_IN_FUTURE',
  );

  return z
    .object({
      letters: createCodeSchema(/^[A-Z]{2}$/, 'INVOICE_LETTERS_INVALID'),
      digits: createCodeSchema(/^\d{8}$/, 'INVOICE_DIGITS_INVALID'),
      date: dateSchema,
      periodId: z.string().nullable(),
      amount: amountSchema,
      storeName: z.string().trim().pipe(storeNameSchema),
      note: z.string().trim().pipe(noteSchema),
    })
    .refine(({ date, periodId }) => Boolean(date || periodId), { path: ['date'], error: 'INVOICE_DATE_REQUIRED' })
    .transform(({ letters, digits, periodId, ...fields }) => ({
      ...fields,
      number: letters + digits,
      periodId: fields.date ? getPeriodId(fields.date) : periodId,
    }));
}

/** Returns the form values that show an invoice or a partial draft. */
export function getInvoiceFormValues({ number = '', date, periodId, amount, storeName, note }) {
  return {
    letters: number.slice(0, 2),
    digits: number.slice(2),
    date: date ?? '',
    periodId: periodId ?? null,
    amount: String(amount ?? ''),
    storeName: storeName ?? '',
    note: note ?? '',
  };
}

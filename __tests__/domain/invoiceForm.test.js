import { createInvoiceFormSchema, getInvoiceFormValues } from '../../domain/invoiceForm.js';

const schema = createInvoiceFormSchema('2026-10-31');
const DRAFT = { number: 'AB12345678', date: '2026-10-05', periodId: '11509-10', amount: 1200, storeName: '', note: '' };

function parseForm(values) {
  return schema.safeParse({ ...getInvoiceFormValues(DRAFT), ...values });
}

test.each([
  { letters: 'ab' },
  { letters: ' ａＢ ' },
  { digits: '１２３４５６７８' },
  { digits: '1234-5678' },
  { digits: '1234 5678' },
  { date: '2026/10/5' },
  { date: '2026.10.05' },
  { date: '20261005' },
  { date: '1151005' },
  { date: '民國115年10月5日' },
  { date: '１１５／１０／０５' },
  { amount: 'NT$1,200' },
  { amount: '１，２００元' },
  { amount: '1200.00' },
])('reads %j like clean input', (values) => {
  expect(parseForm(values).data).toEqual(DRAFT);
});

test.each([
  [{ letters: 'A1' }, 'INVOICE_LETTERS_INVALID'],
  [{ digits: '123456789' }, 'INVOICE_DIGITS_INVALID'],
  [{ date: '2026-02-30' }, 'INVOICE_DATE_INVALID'],
  [{ date: '05/10/2026' }, 'INVOICE_DATE_INVALID'],
  [{ date: '2026-11-01' }, 'INVOICE_DATE_IN_FUTURE'],
  [{ date: '', periodId: null }, 'INVOICE_DATE_REQUIRED'],
  [{ amount: '-1' }, 'INVOICE_AMOUNT_INVALID'],
  [{ amount: '10000000' }, 'INVOICE_AMOUNT_INVALID'],
  [{ amount: '1,2' }, 'INVOICE_AMOUNT_INVALID'],
  [{ amount: '1.000' }, 'INVOICE_AMOUNT_INVALID'],
])('rejects %j with %s', (values, expectedCode) => {
  expect(parseForm(values).error.issues[0].message).toBe(expectedCode);
});

test('keeps an omitted date and amount null', () => {
  expect(parseForm({ date: '', amount: ' ' }).data).toEqual({ ...DRAFT, date: null, amount: null });
});

test('takes the period from the date when both are given', () => {
  expect(parseForm({ periodId: '11507-08' }).data.periodId).toBe('11509-10');
});

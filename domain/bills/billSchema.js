import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';
import { MAX_AMOUNT, parseAmount } from '../amounts.js';
import { bankAccountSchema } from '../bankAccounts.js';
import { parseDate } from '../dates.js';
import { COUNTIES } from '../districts/districts.js';
import { createCodeSchema, createPhoneNumberSchema } from '../inputSchemas.js';
import { createTextSchema } from '../sync/fields.js';
import { parseBillBarcodes, parseBillSegment, SEGMENT_COUNT } from './billBarcodes.js';

/** What the user types for each bill type, besides the amount. A scanned bill's barcodes replace these fields. */
export const BILL_FIELDS = {
  tuition: ['schoolName', 'reference', 'dueDate'],
  creditCard: ['issuerCode', 'reference', 'dueDate'],
  telecom: ['operator', 'phoneNumber', 'reference', 'dueDate'],
  water: ['waterCompany', 'waterNumber', 'reference', 'dueDate'],
  parking: ['countyCode', 'plateNumber', 'reference', 'dueDate'],
  fuelFee: ['plateNumber', 'reference', 'dueDate'],
  tollTag: ['plateNumber'],
};
export const BILL_TYPES = Object.keys(BILL_FIELDS);

export const FIELD_OPTIONS = {
  operator: ['chunghwa', 'taiwanMobile', 'farEasTone'],
  waterCompany: ['taiwanWater', 'taipeiWater', 'kinmenWater', 'lienchiangWater'],
  countyCode: COUNTIES.map(({ code }) => code),
};

const FIELD_SCHEMAS = {
  schoolName: createTextSchema(60, 'BILL_SCHOOL_INVALID').trim().min(1, 'BILL_SCHOOL_INVALID'),
  issuerCode: bankAccountSchema.shape.bankCode,
  operator: z.enum(FIELD_OPTIONS.operator, 'BILL_OPTION_REQUIRED'),
  waterCompany: z.enum(FIELD_OPTIONS.waterCompany, 'BILL_OPTION_REQUIRED'),
  countyCode: z.enum(FIELD_OPTIONS.countyCode, 'BILL_OPTION_REQUIRED'),
  phoneNumber: createPhoneNumberSchema('BILL_PHONE_INVALID'),
  waterNumber: createCodeSchema(/^[0-9A-Z]{8,11}$/, 'BILL_WATER_NUMBER_INVALID'),
  plateNumber: createCodeSchema(/^[0-9A-Z]{4,7}$/, 'BILL_PLATE_INVALID'),
  reference: createCodeSchema(/^[0-9A-Z]{8,20}$/, 'BILL_REFERENCE_INVALID'),
  dueDate: z.string('BILL_DUE_DATE_INVALID').transform(parseDate).pipe(z.string('BILL_DUE_DATE_INVALID')),
};

const amountSchema = z
  .union([z.number(), z.string().transform(parseAmount)], 'BILL_AMOUNT_INVALID')
  .pipe(z.int('BILL_AMOUNT_INVALID').min(1, 'BILL_AMOUNT_INVALID').max(MAX_AMOUNT, 'BILL_AMOUNT_INVALID'));

/** Whether the payer of a scanned bill chooses how much to pay. */
export function isAmountEditable({ billType, barcodes }) {
  return billType === 'creditCard' || parseBillBarcodes(barcodes).amount === 0;
}

function areSegmentsInOrder(barcodes) {
  return (
    barcodes.length === SEGMENT_COUNT &&
    barcodes.every((text, index) => isEqual(parseBillSegment(text), { index, text }))
  );
}

const scannedBillSchema = z
  .object({
    source: z.literal('scan'),
    billType: z.enum(BILL_TYPES),
    barcodes: z.array(z.string()).refine(areSegmentsInOrder, { error: 'BILL_BARCODES_INCOMPLETE', abort: true }),
    amount: amountSchema,
  })
  .refine((bill) => isAmountEditable(bill) || bill.amount === parseBillBarcodes(bill.barcodes).amount, {
    path: ['amount'],
    error: 'BILL_AMOUNT_MISMATCH',
  });

function createTypedBillSchema(billType) {
  return z.object({
    source: z.literal('manual'),
    billType: z.literal(billType),
    ...pick(FIELD_SCHEMAS, BILL_FIELDS[billType]),
    amount: amountSchema,
  });
}

/** A bill as the form holds it and as POST /bills takes it. Its output is also valid input. */
export const billSchema = z.discriminatedUnion('source', [
  scannedBillSchema,
  z.discriminatedUnion('billType', BILL_TYPES.map(createTypedBillSchema)),
]);

/** Converts an output of `billSchema` to `{ billType, reference, dueDate, amount, details }`. */
export function summarizeBill({ source, billType, amount, reference, dueDate = null, ...details }) {
  if (source === 'scan') {
    return { ...pick(parseBillBarcodes(details.barcodes), ['reference', 'dueDate']), billType, amount, details };
  }
  // A toll-tag top-up has no bill: the plate identifies its account.
  return { reference: reference ?? details.plateNumber, dueDate, billType, amount, details };
}

import { computeCheckCharacters } from '../../domain/bills/billBarcodes.js';
import { ROC_YEAR_OFFSET } from '../../domain/dates.js';

export const SAMPLE_BANK_ACCOUNT = { bankCode: '004', accountNumber: '012345676789', nationalId: 'A123456789' };

/** The fields of one bill of each type. */
const SAMPLE_BILL_FIELDS = {
  tuition: { schoolName: '晨光高中', reference: '96201150012345', amount: 12_480 },
  creditCard: { issuerCode: '822', reference: '8801234500067890', amount: 8640 },
  telecom: { operator: 'chunghwa', phoneNumber: '0900123456', reference: '2201150098765432', amount: 599 },
  water: { waterCompany: 'taiwanWater', waterNumber: '4A123456789', reference: '0000457352207269', amount: 386 },
  parking: { countyCode: '63000', plateNumber: 'ABC1234', reference: 'P1150012345678', amount: 60 },
  fuelFee: { plateNumber: 'ABC1234', reference: '7011500055501234', amount: 4800 },
  tollTag: { plateNumber: 'ABC1234', amount: 500 },
};

export function buildTypedBill(billType, fields) {
  return { source: 'manual', billType, dueDate: '2027-01-20', ...SAMPLE_BILL_FIELDS[billType], ...fields };
}

/** Returns the three payment barcodes of a bill, with valid check characters. */
export function buildBillBarcodes({ dueDate, reference, amount }) {
  const [year, month, day] = dueDate.split('-');
  const first = `${String(year - ROC_YEAR_OFFSET).slice(-2)}${month}${day}6CY`;
  const second = reference.padStart(16, '0');
  const buildThird = (checkCharacters) => `${month}${day}${checkCharacters}${String(amount).padStart(9, '0')}`;
  return [first, second, buildThird(computeCheckCharacters([first, second, buildThird('00')]))];
}

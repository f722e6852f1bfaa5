// Each action takes the request's parameters and the platform's controls, and returns a body; `code` defaults to 200.
import { createHmac } from 'node:crypto';
import { addMonths, getMonthKey, getTaipeiDate } from '../../../domain/dates.js';
import { buildPeriodId } from '../../../domain/periods.js';
import { FAKE_API_KEY } from '../credentials.js';
import { formatCarrierInvoice, formatInvoiceDetail, formatInvoiceHeader, formatWinningList } from './formats.js';

const CARD_PARAMETERS = ['cardType', 'cardNo', 'cardEncrypt', 'timeStamp', 'uuid'];

function hashWithApiKey(text) {
  return createHmac('sha256', FAKE_API_KEY).update(text).digest('base64');
}

function parseRequestDate(text) {
  return /^\d{4}\/\d\d\/\d\d$/.test(text) ? text.replaceAll('/', '-') : null;
}

/** The history covers 9 months in an odd month and 8 in an even one. */
function isWithinHistory(date) {
  const currentMonthKey = getMonthKey(getTaipeiDate(Date.now()));
  const monthCount = 8 + (Number(currentMonthKey.slice(5)) % 2);
  return getMonthKey(date) > addMonths(currentMonthKey, -monthCount);
}

function getWinningList({ invTerm }, controls) {
  if (!/^\d{3}(0[1-9]|1[0-2])$/.test(invTerm)) return { code: 902 };
  const month = Number(invTerm.slice(3));
  const draw = month % 2 === 0 && controls.draws.findDraw(buildPeriodId(Number(invTerm.slice(0, 3)), month));
  return draw ? formatWinningList(draw) : { code: 901 };
}

function getPaperInvoice({ invNum, randomNumber }, { api }) {
  const invoice = api.findPaperInvoice(invNum);
  if (!invoice) return { invNum, invStatus: '該筆發票並無開立' };
  return invoice.randomCode === randomNumber ? formatInvoiceDetail(invoice) : formatInvoiceHeader(invoice);
}

function listCarrierInvoices(parameters, { api }) {
  const { behavior } = api;
  const { cardNo: barcode, page = 1 } = parameters;
  const [startDate, endDate] = [parameters.startDate, parameters.endDate].map(parseRequestDate);
  if (!startDate || !endDate || startDate > endDate || !isWithinHistory(startDate)) return { code: 903 };
  if (behavior.rejectsCrossMonthRange && getMonthKey(startDate) !== getMonthKey(endDate)) return { code: 903 };

  const invoices = api.getAccount(barcode).invoices.filter(({ date }) => date >= startDate && date <= endDate);
  const offset = (page - 1) * behavior.pageSize;
  const hasMorePages = invoices.length > offset + behavior.pageSize;
  if (hasMorePages && !behavior.hasRowsWith996) return { code: 996 };
  const details = invoices
    .slice(offset, offset + behavior.pageSize)
    .map((invoice, index) => formatCarrierInvoice(invoice, { barcode, rowNum: index + 1, behavior }));
  return { code: hasMorePages ? 996 : 200, onlyWinningInv: 'N', details };
}

function getCarrierInvoice({ cardNo, invNum, invDate }, { api }) {
  const date = parseRequestDate(invDate);
  if (!date || !isWithinHistory(date)) return { code: 903 };
  const invoice = api.getAccount(cardNo).invoices.find((entry) => entry.number === invNum && entry.date === date);
  return invoice?.items?.length > 0 ? formatInvoiceDetail(invoice) : { code: 915 };
}

function listLinkedCarriers({ signature, ...signedParameters }, { api }) {
  const sortedParameters = new URLSearchParams(signedParameters);
  sortedParameters.sort();
  if (signature !== hashWithApiKey([...sortedParameters].map((pair) => pair.join('=')).join('&'))) return { code: 954 };
  const carriers = api.getAccount(signedParameters.cardNo).carriers.map(({ cardType, hiddenId, name }) => ({
    carrierType: cardType,
    carrierId2: hiddenId,
    carrierName: name,
  }));
  return { hashSerial: hashWithApiKey(signedParameters.serial), carriers };
}

/** By path under /PB2CAPIVAN, then by action. */
export const ENDPOINTS = {
  '/invapp/InvApp': {
    QryWinningList: { version: '0.2', requiredNames: ['invTerm'], handle: getWinningList },
    qryInvDetail: {
      version: '0.6',
      requiredNames: ['type', 'invNum', 'generation', 'invTerm', 'randomNumber', 'UUID'],
      handle: getPaperInvoice,
    },
  },
  '/invServ/InvServ': {
    carrierInvChk: {
      version: '0.6',
      requiredNames: [...CARD_PARAMETERS, 'expTimeStamp', 'startDate', 'endDate', 'onlyWinningInv'],
      handle: listCarrierInvoices,
    },
    carrierInvDetail: {
      version: '0.5',
      requiredNames: [...CARD_PARAMETERS, 'expTimeStamp', 'invNum', 'invDate'],
      handle: getCarrierInvoice,
    },
  },
  '/Carrier/Aggregate': {
    qryCarrierAgg: {
      version: '2.0',
      requiredNames: [...CARD_PARAMETERS, 'serial', 'signature'],
      handle: listLinkedCarriers,
    },
  },
};

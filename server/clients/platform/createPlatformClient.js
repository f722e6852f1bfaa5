import { MOBILE_BARCODE_CARD_TYPE } from '../../../domain/carrier/mobileBarcode.js';
import { addDays, countDaysBetween } from '../../../domain/dates.js';
import { hasPlatformCode, PLATFORM_CODES, PlatformError } from './errors.js';
import { parseCarrierInvoice, parseInvoiceDetail, parseLinkedCarrier } from './responses.js';
import { createTransport } from './transport.js';

const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_PAGE_COUNT = 200;
const MAX_EXPIRY_TIMESTAMP = 2_147_483_647;

/** @typedef {{ uuid: string, barcode: string, verifyCode: string }} Credentials `uuid` is stable per member. */

function formatDate(date) {
  return date.replaceAll('-', '/');
}

/** "11509-10" is "11510". */
function formatTerm(periodId) {
  return `${periodId.slice(0, 3)}${periodId.slice(-2)}`;
}

function getCardParameters({ uuid, barcode, verifyCode }) {
  return { cardType: MOBILE_BARCODE_CARD_TYPE, cardNo: barcode, cardEncrypt: verifyCode, uuid };
}

/** Creates the client of the Ministry of Finance's e-invoice API. Each method rejects with a `PlatformError`. */
export function createPlatformClient({ config, log, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const sendAction = createTransport({ config, log, timeoutMs });

  async function sendLookup(action, parameters, notFoundCode) {
    try {
      return await sendAction(action, parameters);
    } catch (error) {
      if (hasPlatformCode(error, notFoundCode)) return null;
      throw error;
    }
  }

  /** Resolves to the unparsed QryWinningList body, or null when the period has not been drawn. */
  function getWinningList(periodId) {
    return sendLookup('QryWinningList', { invTerm: formatTerm(periodId) }, PLATFORM_CODES.periodNotFound);
  }

  /** Resolves to a paper invoice's header and items, or null when it is not uploaded or `randomCode` is wrong. */
  async function getInvoiceDetail({ number, periodId, date, randomCode }, uuid) {
    const parameters = {
      type: 'Barcode',
      generation: 'V2',
      invNum: number,
      invTerm: formatTerm(periodId),
      ...(date && { invDate: formatDate(date) }),
      randomNumber: randomCode,
      UUID: uuid,
    };
    const body = await sendLookup('qryInvDetail', parameters, PLATFORM_CODES.detailNotFound);
    return body && parseInvoiceDetail(body);
  }

  /** Resolves to the carriers that are linked to the barcode. It also verifies the credentials. */
  async function listLinkedCarriers(credentials) {
    const body = await sendAction('qryCarrierAgg', getCardParameters(credentials));
    return (body.carriers ?? []).map(parseLinkedCarrier);
  }

  /** Resolves to the invoice headers of every page. Both dates are inclusive and must be in one month. */
  async function listCarrierInvoices(credentials, { startDate, endDate }) {
    const rows = [];
    for (let page = 1; page <= MAX_PAGE_COUNT; page += 1) {
      const { code, details } = await sendAction('carrierInvChk', {
        ...getCardParameters(credentials),
        expTimeStamp: MAX_EXPIRY_TIMESTAMP,
        startDate: formatDate(startDate),
        endDate: formatDate(endDate),
        onlyWinningInv: 'N',
        page,
      });
      rows.push(...(details ?? []));
      if (code === PLATFORM_CODES.success) return rows.map(parseCarrierInvoice);
      if (!details?.length) break;
    }
    return listSplitRange(credentials, { startDate, endDate });
  }

  async function listSplitRange(credentials, { startDate, endDate }) {
    if (startDate === endDate) {
      throw new PlatformError('carrierInvChk', PLATFORM_CODES.morePages, `${startDate} has too many invoices to list`);
    }
    const middleDate = addDays(startDate, Math.floor(countDaysBetween(startDate, endDate) / 2));
    return [
      ...(await listCarrierInvoices(credentials, { startDate, endDate: middleDate })),
      ...(await listCarrierInvoices(credentials, { startDate: addDays(middleDate, 1), endDate })),
    ];
  }

  /** Resolves to a cloud invoice's header and items, or null when the seller has not uploaded the items. */
  async function getCarrierInvoiceDetail(credentials, { number, date }) {
    const parameters = {
      ...getCardParameters(credentials),
      expTimeStamp: MAX_EXPIRY_TIMESTAMP,
      invNum: number,
      invDate: formatDate(date),
    };
    const body = await sendLookup('carrierInvDetail', parameters, PLATFORM_CODES.detailNotFound);
    return body && parseInvoiceDetail(body);
  }

  return { getWinningList, getInvoiceDetail, listLinkedCarriers, listCarrierInvoices, getCarrierInvoiceDetail };
}

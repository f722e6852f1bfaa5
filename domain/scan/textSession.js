import { maxBy } from 'es-toolkit';
import { getTaipeiDate } from '../dates.js';
import { addPeriods, getPeriodId } from '../periods.js';
import { parseInvoiceText, parseLetterlessText } from './invoiceText.js';
import { isIssuedInFuture } from './issueDate.js';

const FRAME_COUNT_BEFORE_CONFIRMATION = 3;
const FRAME_COUNT_BEFORE_RELEASE = 2;
const FRAME_COUNT_BEFORE_FAILURE = 5;
const MIN_RECEIPT_LINE_COUNT = 3;
// Without a date to confirm it, a period older than this is more likely a misread year than an expired invoice.
const MAX_UNCONFIRMED_PERIOD_AGE = 4;

function parseLines(lines, nowMs) {
  const reading = parseInvoiceText(lines) ?? parseLetterlessText(lines);
  if (!reading?.periodId || !isIssuedInFuture(reading, nowMs)) return reading;
  const periodId = isIssuedInFuture({ periodId: reading.periodId }, nowMs) ? null : reading.periodId;
  return { ...reading, periodId, date: null, isConsistent: false, isConfident: false };
}

function buildEvent(type, { number, periodId, date, amount, sellerId }) {
  return { type, draft: { number, periodId, date, amount, sellerId, source: 'ocr' } };
}

function getDigits({ number }) {
  return number.slice(-8);
}

function isSameInvoice(first, second) {
  return first.number === second.number && first.periodId === second.periodId;
}

/** Combines two readings of one invoice. An optional value on which they disagree is unclear. */
function mergeReadings(first, second) {
  const mergeField = (field) => {
    const value = first[field] ?? second[field];
    return value === (second[field] ?? value) ? value : null;
  };
  return { ...second, date: mergeField('date'), amount: mergeField('amount'), sellerId: mergeField('sellerId') };
}

function isReliable(reading, nowMs) {
  const oldestPeriodId = addPeriods(getPeriodId(getTaipeiDate(nowMs)), -MAX_UNCONFIRMED_PERIOD_AGE);
  return reading.isConfident || (reading.isConsistent && reading.periodId >= oldestPeriodId);
}

/** Reads the lines of a single photo. `type` is `invoice` or `uncertain` (both with `draft`), or `unreadable`. */
export function readPhotoText(lines, nowMs) {
  const reading = parseLines(lines, nowMs);
  if (!reading) return { type: 'unreadable' };
  return buildEvent(reading.isConfident ? 'invoice' : 'uncertain', reading);
}

/** Turns consecutive camera frames into one event an invoice. A frame can be blurred, so two must agree. */
export function createTextSession() {
  let pendingReadings = [];
  let reportedDigits = [];
  let missedFrameCount = 0;
  let unreadableFrameCount = 0;

  function readFrameWithoutNumber(lines) {
    missedFrameCount += 1;
    if (missedFrameCount >= FRAME_COUNT_BEFORE_RELEASE) {
      pendingReadings = [];
      reportedDigits = [];
    }
    unreadableFrameCount = lines.length >= MIN_RECEIPT_LINE_COUNT ? unreadableFrameCount + 1 : 0;
    return unreadableFrameCount >= FRAME_COUNT_BEFORE_FAILURE ? { type: 'unreadable' } : null;
  }

  function reportReading(type, reading, sourceReadings) {
    reportedDigits = sourceReadings.map(getDigits);
    pendingReadings = [];
    return buildEvent(type, reading);
  }

  return {
    /** Returns an event like those of `readPhotoText`, or null while there is nothing new to report. */
    readFrame(lines, nowMs) {
      const reading = parseLines(lines, nowMs);
      if (!reading) return readFrameWithoutNumber(lines);
      missedFrameCount = 0;
      unreadableFrameCount = 0;
      if (reportedDigits.includes(getDigits(reading))) {
        pendingReadings = [];
        return null;
      }

      const agreeingReading = pendingReadings.find((other) => isSameInvoice(other, reading));
      if (agreeingReading && (isReliable(reading, nowMs) || isReliable(agreeingReading, nowMs))) {
        return reportReading('invoice', mergeReadings(agreeingReading, reading), [reading]);
      }
      pendingReadings.push(reading);
      if (pendingReadings.length < FRAME_COUNT_BEFORE_CONFIRMATION) return null;
      const countAgreeing = (candidate) => pendingReadings.filter((other) => isSameInvoice(other, candidate)).length;
      return reportReading('uncertain', maxBy([...pendingReadings].reverse(), countAgreeing), pendingReadings);
    },
  };
}

// A period covers two months. Its ID is the ROC year and both months: "11509-10".
import { addDays, addMonths, getMonthKey, getTaipeiTimestamp, getWeekday, ROC_YEAR_OFFSET } from './dates.js';

export const PERIOD_ID_PATTERN = /^\d{3}(01-02|03-04|05-06|07-08|09-10|11-12)$/;

const DRAW_HOUR = 13;
const DAYS_TO_MONDAY_BY_WEEKDAY = { 6: 2, 0: 1 };

/** Returns the ID of the period that contains the 1-based `month` of `rocYear`. */
export function buildPeriodId(rocYear, month) {
  const firstMonth = month % 2 === 0 ? month - 1 : month;
  const [firstText, lastText] = [firstMonth, firstMonth + 1].map((value) => String(value).padStart(2, '0'));
  return `${String(rocYear).padStart(3, '0')}${firstText}-${lastText}`;
}

/** Returns the ID of the period that contains a date or a month key. */
export function getPeriodId(date) {
  return buildPeriodId(Number(date.slice(0, 4)) - ROC_YEAR_OFFSET, Number(date.slice(5, 7)));
}

/** Returns the period of an invoice, or of a draft, which may have only a date. */
export function getInvoicePeriodId({ periodId, date }) {
  return periodId ?? getPeriodId(date);
}

export function getPeriodMonthKeys(periodId) {
  const year = Number(periodId.slice(0, 3)) + ROC_YEAR_OFFSET;
  return [`${year}-${periodId.slice(3, 5)}`, `${year}-${periodId.slice(6, 8)}`];
}

export function addPeriods(periodId, periodCount) {
  const [firstMonthKey] = getPeriodMonthKeys(periodId);
  return getPeriodId(addMonths(firstMonthKey, periodCount * 2));
}

export function getDrawDate(periodId) {
  const [, lastMonthKey] = getPeriodMonthKeys(periodId);
  return `${addMonths(lastMonthKey, 1)}-25`;
}

/** Returns the Unix time in milliseconds at which the draw begins. Its numbers are published within about an hour. */
export function getDrawTimestamp(periodId) {
  return getTaipeiTimestamp(getDrawDate(periodId), DRAW_HOUR);
}

/** Returns the period whose draw is the next one on or after `today`. */
export function getNextDrawPeriodId(today) {
  const previousPeriodId = addPeriods(getPeriodId(today), -1);
  return getDrawDate(previousPeriodId) >= today ? previousPeriodId : getPeriodId(today);
}

/** Returns the newest period whose draw date is before `today`. */
export function getLastDrawnPeriodId(today) {
  return addPeriods(getNextDrawPeriodId(today), -1);
}

/** Computes the statutory claim window. An announced window, which accounts for holidays, takes precedence. */
export function computeClaimWindow(periodId) {
  const drawMonthKey = getMonthKey(getDrawDate(periodId));
  const statutoryEnd = `${addMonths(drawMonthKey, 4)}-05`;
  return {
    claimStart: `${addMonths(drawMonthKey, 1)}-06`,
    claimEnd: addDays(statutoryEnd, DAYS_TO_MONDAY_BY_WEEKDAY[getWeekday(statutoryEnd)] ?? 0),
  };
}

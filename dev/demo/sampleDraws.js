// Invented winning numbers. They are a pure function of the period, so the app and the fake platform agree.
import { range } from 'es-toolkit';
import { addPeriods, computeClaimWindow, getDrawDate, getLastDrawnPeriodId } from '../../domain/periods.js';

const SAMPLE_DRAW_COUNT = 8;

/** Every sample winning number ends with an odd digit, so a number that ends with an even digit never wins. */
function buildWinningNumber(periodId, index) {
  const seed = Number(periodId.slice(0, 5)) * 7 + index;
  const leadingDigits = String((seed * seed * 104_729) % 9_999_991).padStart(7, '0');
  return `${leadingDigits}${index * 2 + 1}`;
}

export function buildSampleDraw(periodId) {
  const [special, grand, ...first] = range(5).map((index) => buildWinningNumber(periodId, index));
  return {
    id: periodId,
    drawDate: getDrawDate(periodId),
    special,
    grand,
    first,
    extraSixth: [],
    appExtra: [],
    ...computeClaimWindow(periodId),
  };
}

/** Builds the draws that took place before `today`, newest first. */
export function buildSampleDraws(today) {
  return range(SAMPLE_DRAW_COUNT).map((index) => buildSampleDraw(addPeriods(getLastDrawnPeriodId(today), -index)));
}

/** Builds 8 digits that share exactly their last `digitCount` digits with a first prize number of `drawPeriod`. */
export function buildMatchingDigits(drawPeriod, digitCount) {
  const digits = [...drawPeriod.first[0]];
  return digits.map((digit, index) => (index < 8 - digitCount ? (Number(digit) + index + 1) % 10 : digit)).join('');
}

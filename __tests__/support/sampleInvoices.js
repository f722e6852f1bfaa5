import { buildMatchingDigits, buildSampleDraw } from '../../dev/demo/sampleDraws.js';

/** Drawn on 2026-11-25, and claimable from 2026-12-06 to 2027-03-05. */
export const DRAW = buildSampleDraw('11509-10');
/** Drawn on 2027-01-25. */
export const NEXT_DRAW = buildSampleDraw('11511-12');
export const TIME_IN_CLAIM_WINDOW = '2027-01-08T12:00:00+08:00';

/** By default, a paper invoice of `DRAW`'s period that wins nothing. */
export function buildInvoice(fields) {
  return { number: 'AB12345678', date: '2026-10-05', amount: 100, source: 'qr', ...fields };
}

/** Builds a number whose last `digitCount` digits match a first prize number of `drawPeriod`. */
export function buildWinningNumber(digitCount, drawPeriod = DRAW) {
  return `KT${buildMatchingDigits(drawPeriod, digitCount)}`;
}

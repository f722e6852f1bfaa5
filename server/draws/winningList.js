// A winning list is what a source publishes for one period: an array of numbers for each tier, and on the Ministry's
// pages also the claim window.
import { z } from 'zod';
import { countDaysBetween } from '../../domain/dates.js';
import { drawPeriodSchema } from '../../domain/drawPeriod.js';
import { buildPeriodId, computeClaimWindow, getDrawDate } from '../../domain/periods.js';

// Article 3 of the Uniform Invoice Award Regulations.
const MIN_FIRST_NUMBER_COUNT = 3;
const MAX_CLAIM_EXTENSION_DAYS = 120;

const { shape } = drawPeriodSchema;

export const winningListSchema = z.object({
  id: shape.id,
  special: z.tuple([shape.special]),
  grand: z.tuple([shape.grand]),
  first: shape.first.min(MIN_FIRST_NUMBER_COUNT),
  extraSixth: shape.extraSixth,
  claimStart: shape.claimStart.nullish(),
  claimEnd: shape.claimEnd.nullish(),
});

/** Converts the platform's QryWinningList response, in which "spc" is the grand prize and unused entries are empty. */
export function parsePlatformList(response) {
  function findNumbers(keyPrefix) {
    return Object.entries(response)
      .filter(([key, value]) => key.startsWith(keyPrefix) && value)
      .map(([, value]) => value);
  }

  const term = String(response.invoYm);
  return {
    id: buildPeriodId(Number(term.slice(0, 3)), Number(term.slice(3))),
    special: findNumbers('superPrizeNo'),
    grand: findNumbers('spcPrizeNo'),
    first: findNumbers('firstPrizeNo'),
    extraSixth: findNumbers('sixthPrizeNo'),
  };
}

/** An announced window starts on the statutory day. Any other means that the page's title and table disagree. */
export function hasConsistentClaimWindow({ id, claimStart, claimEnd }) {
  if (!claimStart && !claimEnd) return true;
  const statutoryWindow = computeClaimWindow(id);
  const differenceDays = Math.abs(countDaysBetween(statutoryWindow.claimEnd, claimEnd));
  return claimStart === statutoryWindow.claimStart && differenceDays <= MAX_CLAIM_EXTENSION_DAYS;
}

export function hasFewerNumbers(list, storedDraw) {
  return list.first.length < storedDraw.first.length || list.extraSixth.length < storedDraw.extraSixth.length;
}

/** Builds the draw of a valid `list`. A list without a claim window keeps that of `storedDraw`, which may be null. */
export function buildDraw(list, storedDraw) {
  const { claimStart, claimEnd } = list.claimStart ? list : (storedDraw ?? computeClaimWindow(list.id));
  return {
    id: list.id,
    drawDate: getDrawDate(list.id),
    special: list.special[0],
    grand: list.grand[0],
    first: list.first,
    extraSixth: list.extraSixth,
    claimStart,
    claimEnd,
  };
}

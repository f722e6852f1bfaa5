// A bill prints its carrier as one to three barcodes that join to: card type (6), ROC year and month (5), serial (10)
// and a check code whose length depends on the issuer.
import { uniq } from 'es-toolkit';
import { normalizeCode } from '../text.js';

export const CARD_TYPE_PATTERN = /^[0-9A-Z][A-Z]\d{4}$/;
export const UTILITY_NUMBER_PATTERN = /^1\d\d(0[1-9]|1[0-2])[0-9A-Z]{11,45}$/;

const CARD_TYPE_LENGTH = 6;
const CHECK_CODE_OFFSET = 15;
const CHECK_CODE_LENGTHS = { EE0001: 6, ED0003: 15, EJ0185: 13 };
const MAX_SEGMENT_COUNT = 3;
const MAX_CANDIDATE_COUNT = 8;
// The three payment barcodes of the same bill: due date, reference and amount.
const PAYMENT_SEGMENT_PATTERN = /^(\d{6}[0-9A-Z]{3}|\d{16}|\d{4}[\dAB][\dXY]000\d{6})$/;

function parseJoinedText(text) {
  const cardType = text.slice(0, CARD_TYPE_LENGTH);
  const externalId = text.slice(CARD_TYPE_LENGTH);
  const checkCodeLength = externalId.length - CHECK_CODE_OFFSET;
  const isValid =
    CARD_TYPE_PATTERN.test(cardType) &&
    UTILITY_NUMBER_PATTERN.test(externalId) &&
    checkCodeLength === (CHECK_CODE_LENGTHS[cardType] ?? checkCodeLength);
  return isValid ? { cardType, externalId } : null;
}

/** Returns those of the scanned `texts` that can be part of a carrier, latest first. */
export function listCarrierSegments(texts) {
  return uniq(texts.map(normalizeCode).reverse())
    .filter((text) => !PAYMENT_SEGMENT_PATTERN.test(text))
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns `{ cardType, externalId }` from a bill's barcodes, scanned in any order, or null while one is missing. */
export function parseUtilityBarcodes(texts) {
  const segments = listCarrierSegments(texts);
  let sequences = [[]];
  for (let segmentCount = 1; segmentCount <= MAX_SEGMENT_COUNT; segmentCount += 1) {
    sequences = sequences.flatMap((sequence) =>
      segments.filter((segment) => !sequence.includes(segment)).map((segment) => [...sequence, segment]),
    );
    const carrier = sequences.map((sequence) => parseJoinedText(sequence.join(''))).find(Boolean);
    if (carrier) return carrier;
  }
  return null;
}

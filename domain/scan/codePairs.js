// A right QR code has no invoice number. It is assigned to a left code only on evidence from content and timing:
// missing items are better than wrong ones.
import { CONTINUATION_SCORES, scoreContinuation } from './invoiceQr.js';

// Shorter than the time it takes to swap two receipts in front of the camera.
const MAX_FRAME_GAP_MS = 120;

function wereVisibleTogether(first, second) {
  const gapMs = Math.max(first.firstSeenMs, second.firstSeenMs) - Math.min(first.lastSeenMs, second.lastSeenMs);
  return gapMs <= MAX_FRAME_GAP_MS;
}

/** Returns whether `right` was visible with the Code 39 of an invoice whose left code has not been read. */
function hasUnreadCandidate(right, sightings) {
  const readNumbers = sightings.filter(({ kind }) => kind === 'leftQr').map(({ invoice }) => invoice.number);
  return sightings.some(
    (other) =>
      other.kind === 'code39' && !readNumbers.includes(other.invoice.number) && wereVisibleTogether(other, right),
  );
}

function isCandidate({ left, right, score }) {
  // Two receipts of the same purchase have the same right code, which then never seems to leave the view.
  if (right.isPaired) return score === CONTINUATION_SCORES.countAndTotalMatch && right.lastSeenMs >= left.firstSeenMs;
  if (score === CONTINUATION_SCORES.countAndTotalMatch) return true;
  return score !== CONTINUATION_SCORES.none && wereVisibleTogether(left, right);
}

function hasCompetitor(pair, candidates) {
  return candidates.some(
    (other) => other !== pair && (other.left === pair.left || other.right === pair.right) && other.score >= pair.score,
  );
}

/**
 * Returns the `{ left, right }` pairs of recent `sightings` that belong together without ambiguity.
 *
 * @param sightings Results of `classifyBarcode` with `text`, `firstSeenMs`, `lastSeenMs` and `isPaired`.
 */
export function findCodePairs(sightings) {
  const lefts = sightings.filter(({ kind, isPaired }) => kind === 'leftQr' && !isPaired);
  const candidates = sightings
    .filter((sighting) => sighting.kind === 'rightQr' && !hasUnreadCandidate(sighting, sightings))
    .flatMap((right) => lefts.map((left) => ({ left, right, score: scoreContinuation(left.text, right.text) })))
    .filter(isCandidate);
  return candidates.filter((pair) => !hasCompetitor(pair, candidates));
}

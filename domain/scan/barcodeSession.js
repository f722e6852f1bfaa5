import { uniqBy } from 'es-toolkit';
import { roundToCents } from '../amounts.js';
import { truncateToLimits } from '../invoices/limits.js';
import { classifyBarcode } from './classifyBarcode.js';
import { findCodePairs } from './codePairs.js';
import { parseInvoiceQr } from './invoiceQr.js';

export const INVOICE_BARCODE_TYPES = ['qr', 'code39'];
/** A code that is not reported for this long has left the view. expo-camera repeats a still code every 500 ms. */
export const VISIBILITY_TIMEOUT_MS = 1500;
const RIGHT_CODE_HINT_DELAY_MS = 2000;

function buildDraft({ items = [], ...fields }) {
  const itemsWithAmounts = items.map((item) => ({ ...item, amount: roundToCents(item.qty * item.unitPrice) }));
  return truncateToLimits({ ...fields, items: itemsWithAmounts, source: 'qr' });
}

/** Turns the camera's stream of repeated, unordered codes into one event for each thing that the user shows. */
export function createBarcodeSession() {
  // The codes in view. `invoice` is set on a left code, a Code 39 and a paired right code.
  let sightings = [];

  function getFirstSightingEvent({ kind, invoice, checkIn }) {
    if (checkIn) return { type: 'checkIn', checkIn };
    if (invoice) {
      const isInView = sightings.some((other) => other.invoice?.number === invoice.number);
      if (!isInView) return { type: 'invoice', draft: buildDraft(invoice) };
      return kind === 'leftQr' ? { type: 'details', draft: buildDraft(invoice) } : null;
    }
    // Receipts also carry advertising codes, which need no hint.
    const needsHint = kind === 'invalidDate' || (kind === 'foreignCode' && !sightings.some((other) => other.invoice));
    return needsHint ? { type: 'hint', hint: kind } : null;
  }

  function getRepeatedSightingEvent(sighting) {
    const isRightCodeAlone = sighting.kind === 'rightQr' && !sightings.some(({ invoice }) => invoice);
    const isHintDue = sighting.lastSeenMs - sighting.firstSeenMs >= RIGHT_CODE_HINT_DELAY_MS;
    return isRightCodeAlone && isHintDue ? { type: 'hint', hint: 'rightCodeOnly' } : null;
  }

  return {
    /**
     * Records one scanned code and returns its event, or null. `type` is `invoice` (a scan, with `draft`), `details`
     * (a richer `draft` of an invoice in view), `checkIn` (with `checkIn`) or `hint` (with `hint`).
     */
    readBarcode(text, nowMs) {
      sightings = sightings.filter(({ lastSeenMs }) => nowMs - lastSeenMs < VISIBILITY_TIMEOUT_MS);
      const knownSighting = sightings.find((sighting) => sighting.text === text);
      if (knownSighting) {
        knownSighting.lastSeenMs = nowMs;
        return getRepeatedSightingEvent(knownSighting);
      }
      const barcode = classifyBarcode(text, nowMs);
      const event = getFirstSightingEvent(barcode);
      sightings.push({ ...barcode, text, firstSeenMs: nowMs, lastSeenMs: nowMs, isPaired: false });
      return event;
    },

    /**
     * Returns the drafts that a right code has completed since the last call. The codes of one frame arrive one by
     * one, so call it a moment after `readBarcode`, when every competing code is known.
     */
    pairCodes() {
      return findCodePairs(sightings).map(({ left, right }) => {
        left.isPaired = true;
        right.isPaired = true;
        right.invoice = left.invoice;
        return buildDraft(parseInvoiceQr(left.text, right.text));
      });
    },

    /** Call when the camera restarts: a check-in code that is still in view must not reopen the composer. */
    resume(nowMs) {
      for (const sighting of sightings) {
        if (sighting.checkIn) sighting.lastSeenMs = nowMs;
      }
    },
  };
}

/** Reads all the codes of one photo into `{ drafts, checkIn }`, with the richest draft of each invoice. */
export function readPhotoBarcodes(texts, nowMs) {
  const session = createBarcodeSession();
  const events = texts.map((text) => session.readBarcode(text, nowMs)).filter(Boolean);
  const draftsByRichness = [...events.flatMap(({ draft }) => draft ?? []), ...session.pairCodes()].reverse();
  return {
    drafts: uniqBy(draftsByRichness, ({ number }) => number),
    checkIn: events.find(({ checkIn }) => checkIn)?.checkIn ?? null,
  };
}

// The platform lists a carrier by a hidden ID, which often differs from the number that the user typed, and it has no
// callback for its link page. A new link is therefore recognized by its ID, by its name, or by elimination.
import { decodeTagId, getCarrierKind, redactCarrierId } from './carrierTypes.js';

/** Returns the identity of a carrier on the platform. */
export function getPlatformKey({ cardType, hiddenId }) {
  return `${cardType}:${redactCarrierId(getCarrierKind(cardType), hiddenId)}`;
}

function hasSameKind(carrier, { cardType }) {
  return carrier.cardType === cardType || carrier.kind === getCarrierKind(cardType);
}

function hasSameId({ kind, externalId, nfcTagId }, { hiddenId }) {
  const ids = nfcTagId ? [externalId, nfcTagId, decodeTagId(nfcTagId)] : [externalId];
  return ids.some((id) => id?.toUpperCase() === redactCarrierId(kind, hiddenId).toUpperCase());
}

function hasSameKey(carrier, platformCarrier) {
  return carrier.platformKey === getPlatformKey(platformCarrier);
}

function isUnconfirmed(carrier, platformCarrier) {
  return !carrier.platformKey && hasSameKind(carrier, platformCarrier);
}

function isLinking(carrier, platformCarrier) {
  return carrier.status === 'linking' && isUnconfirmed(carrier, platformCarrier);
}

/** In order of precedence. A link in progress precedes a removed carrier, so that the user can link that one again. */
const MATCH_RULES = [
  (carrier, entry) => hasSameKey(carrier, entry) && carrier.status !== 'removed',
  (carrier, entry) => isLinking(carrier, entry) && hasSameId(carrier, entry),
  (carrier, entry) => isUnconfirmed(carrier, entry) && entry.isNew && hasSameId(carrier, entry),
  (carrier, entry) => isLinking(carrier, entry) && carrier.label === entry.name,
  (carrier, entry) => isUnconfirmed(carrier, entry) && entry.isNew && carrier.label === entry.name,
  (carrier, entry) => isLinking(carrier, entry) && entry.isOnlyNewOfKind,
  hasSameKey,
];

/**
 * Returns a Map from each of `platformCarriers` that is one of the stored `carriers` to that carrier.
 *
 * @param carriers Latest link attempt first.
 */
export function matchCarriers(carriers, platformCarriers) {
  const newCarriers = platformCarriers.filter((entry) => !carriers.some((carrier) => hasSameKey(carrier, entry)));
  const newKinds = newCarriers.map(({ cardType }) => getCarrierKind(cardType));
  const unmatchedCarriers = new Set(carriers);
  const matches = new Map();

  for (const isMatch of MATCH_RULES) {
    for (const platformCarrier of platformCarriers.filter((entry) => !matches.has(entry))) {
      const isNew = newCarriers.includes(platformCarrier);
      const sameKindCount = newKinds.filter((kind) => kind === getCarrierKind(platformCarrier.cardType)).length;
      const entry = { ...platformCarrier, isNew, isOnlyNewOfKind: isNew && sameKindCount === 1 };
      const carrier = [...unmatchedCarriers].find((candidate) => isMatch(candidate, entry));
      if (!carrier) continue;
      matches.set(platformCarrier, carrier);
      unmatchedCarriers.delete(carrier);
    }
  }
  return matches;
}

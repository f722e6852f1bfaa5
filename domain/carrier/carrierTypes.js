// A carrier's `kind` is ours. Its `cardType` is the Ministry's 6-character code, of which we know only some.
import { MOBILE_BARCODE_CARD_TYPE } from './mobileBarcode.js';

export const CARRIER_KINDS = [
  'mobileBarcode',
  'transitCard',
  'creditCard',
  'telecom',
  'utility',
  'ecommerce',
  'crossBorderEmail',
];

/** The card types that the link form offers for a kind. The first is the default. */
export const CARD_TYPES_BY_KIND = {
  transitCard: ['1K0001', '1H0001', '2G0001'],
  creditCard: ['EK0002'],
  telecom: ['EJ0030', 'EJ0115', 'EJ0118'],
  crossBorderEmail: ['5G0001'],
};

const OTHER_KINDS_BY_CARD_TYPE = {
  [MOBILE_BARCODE_CARD_TYPE]: 'mobileBarcode',
  BK0001: 'creditCard',
  EJ0185: 'telecom',
};
const UTILITY_CARD_TYPE_PATTERN = /^E[DE]/;
const CARD_NUMBER_PATTERN = /^\d{13,19}$/;

/** An unknown card type counts as a shop's member account, which most types are. */
export function getCarrierKind(cardType) {
  if (UTILITY_CARD_TYPE_PATTERN.test(cardType)) return 'utility';
  const kind = CARRIER_KINDS.find((candidate) => CARD_TYPES_BY_KIND[candidate]?.includes(cardType));
  return kind ?? OTHER_KINDS_BY_CARD_TYPE[cardType] ?? 'ecommerce';
}

/** Reduces a credit card number to its last 4 digits, and returns any other ID unchanged. */
export function redactCarrierId(kind, id) {
  return kind === 'creditCard' && CARD_NUMBER_PATTERN.test(id) ? id.slice(-4) : id;
}

/** Returns the hidden carrier ID of a card's NFC tag ID. Only the mapping of 4-byte IDs is known; others give null. */
export function decodeTagId(tagId) {
  if (tagId.length !== 8) return null;
  return String(parseInt(tagId.match(/../g).reverse().join(''), 16));
}

import { truncateText } from '../text.js';

export const MAX_NOTE_LENGTH = 500;
export const MAX_STORE_NAME_LENGTH = 100;
export const MAX_CARRIER_NAME_LENGTH = 100;
// The limits of the Ministry's e-invoice message format.
export const MAX_ITEM_COUNT = 999;
export const MAX_ITEM_NAME_LENGTH = 500;
// A typed amount has a lower limit, but a QR code holds 8 hexadecimal digits.
export const MAX_STORED_AMOUNT = 0xffffffff;

/** Shortens the details of a scanned or imported `draft`, so that they cannot get the invoice itself rejected. */
export function truncateToLimits(draft) {
  return {
    ...draft,
    storeName: draft.storeName && truncateText(draft.storeName, MAX_STORE_NAME_LENGTH),
    carrierName: draft.carrierName && truncateText(draft.carrierName, MAX_CARRIER_NAME_LENGTH),
    items: draft.items
      ?.slice(0, MAX_ITEM_COUNT)
      .map((item) => ({ ...item, name: truncateText(item.name, MAX_ITEM_NAME_LENGTH) })),
  };
}

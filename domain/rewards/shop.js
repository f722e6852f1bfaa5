export const DEFAULT_THEME_ID = 'default';

/** The pet consumes its food and toys. A member can own only one of any other item. */
export function isPetItem({ kind }) {
  return kind === 'petFood' || kind === 'petToy';
}

/** Returns the error code for which `item` cannot be bought at any balance, or null. */
export function getUnavailableCode({ isOwned, hasEnded, stock }) {
  if (isOwned) return 'ALREADY_OWNED';
  if (hasEnded) return 'SALE_ENDED';
  return stock === 0 ? 'OUT_OF_STOCK' : null;
}

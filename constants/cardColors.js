/** The colours of a member card, by the name that its record stores. White text has a contrast of 4.5 on each. */
export const CARD_COLORS = {
  green: '#15754A',
  teal: '#0B6E78',
  blue: '#2457C5',
  purple: '#6641C4',
  pink: '#B32A6E',
  red: '#C22B2B',
  orange: '#BF4F0B',
  brown: '#8A4B1F',
  grey: '#5B6470',
  black: '#2B303A',
};

export const DEFAULT_CARD_COLOR = 'green';

/** `name` may be null, or a colour from a newer version of the app. */
export function getCardColor(name) {
  return CARD_COLORS[name] ?? CARD_COLORS[DEFAULT_CARD_COLOR];
}

const VISIBLE_DIGIT_COUNT = 4;

/** Formats a full or masked card or account number as "···· 6789", which never breaks across lines. */
export function formatLastDigits(number) {
  return `····\u00a0${number.slice(-VISIBLE_DIGIT_COUNT)}`;
}

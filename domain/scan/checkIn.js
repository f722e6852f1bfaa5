// Only the contact registration number is accepted, so a scanned code cannot address a message to anyone else.
const CHECK_IN_RECIPIENT = '1922';
const CHECK_IN_PATTERN = new RegExp(String.raw`^\s*smsto:${CHECK_IN_RECIPIENT}:(.*)$`, 'is');

/** Parses a venue check-in QR code into `{ body }`, or returns null. */
export function parseCheckIn(text) {
  const body = CHECK_IN_PATTERN.exec(text)?.[1].trim();
  return body ? { body } : null;
}

/** Builds the URL that opens the message composer. `platform` is `ios` or `android`. */
export function buildCheckInUrl({ body }, platform) {
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${CHECK_IN_RECIPIENT}${separator}body=${encodeURIComponent(body)}`;
}

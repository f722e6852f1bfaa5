// Field schemas that every kind of synced record shares.
import { z } from 'zod';

// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/** An ISO datetime, normalized to UTC with milliseconds so that two of them compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(/^(19|[2-8]\d)/, { abort: true })
  .overwrite((text) => new Date(text).toISOString());

/** Text of at most `maxLength` characters. NUL and unpaired surrogates, which PostgreSQL refuses, become U+FFFD. */
export function createTextSchema(maxLength, errorCode) {
  return z
    .string()
    .max(maxLength, errorCode)
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTER_PATTERN, '\ufffd'));
}

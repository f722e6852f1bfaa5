import { z } from 'zod';
import { normalizeCode } from '../text.js';

// Chat apps copy a whole message, so the pasted text can be the invitation that contains the code.
const EMBEDDED_CODE_PATTERN = /\b[0-9A-F]{10}\b/;

/** A code is hexadecimal, so a typed O, I or L can only be a misread digit. */
function normalizeReferralCode(text) {
  const code = text.match(EMBEDDED_CODE_PATTERN)?.[0] ?? text;
  return normalizeCode(code).replaceAll('O', '0').replace(/[IL]/g, '1');
}

export const referralSchema = z.object({
  code: z
    .string('REFERRAL_CODE_MALFORMED')
    .overwrite(normalizeReferralCode)
    .regex(/^[0-9A-F]{10}$/, 'REFERRAL_CODE_MALFORMED'),
});

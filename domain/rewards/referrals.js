import { z } from 'zod';
import { normalizeCode } from '../text.js';

/** A code is hexadecimal, so a typed O, I or L can only be a misread digit. */
function normalizeReferralCode(text) {
  return normalizeCode(text).replaceAll('O', '0').replace(/[IL]/g, '1');
}

export const referralSchema = z.object({
  code: z
    .string('REFERRAL_CODE_MALFORMED')
    .overwrite(normalizeReferralCode)
    .regex(/^[0-9A-F]{10}$/, 'REFERRAL_CODE_MALFORMED'),
});

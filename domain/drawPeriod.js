import { z } from 'zod';
import { PERIOD_ID_PATTERN } from './periods.js';

const winningNumberSchema = z.string().regex(/^\d{8}$/);
const suffixSchema = z.string().regex(/^\d{3}$/);

export const drawPeriodSchema = z.object({
  id: z.string().regex(PERIOD_ID_PATTERN),
  drawDate: z.iso.date(),
  special: winningNumberSchema,
  grand: winningNumberSchema,
  first: z.array(winningNumberSchema).min(1),
  extraSixth: z.array(suffixSchema),
  appExtra: z.array(suffixSchema),
  claimStart: z.iso.date(),
  claimEnd: z.iso.date(),
});

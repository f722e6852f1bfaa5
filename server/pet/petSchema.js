import { z } from 'zod';
import { PET_MOODS } from '../../domain/rewards/pet.js';

export const petSchema = z.object({
  stage: z.enum(['egg', 'hatched']),
  growth: z.int(),
  friendship: z.int(),
  lastFedAt: z.iso.datetime().nullable(),
  mood: z.enum(PET_MOODS),
  toy: z.string().nullable().describe('The artwork of the latest toy'),
  giftCoins: z.int(),
  isGiftCollected: z.boolean(),
});

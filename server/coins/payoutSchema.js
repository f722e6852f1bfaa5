import { z } from 'zod';

/** The response of a route that pays `rewardCoins`. `coins` is the new balance. */
export const payoutSchema = z.object({ coins: z.int(), rewardCoins: z.int() });

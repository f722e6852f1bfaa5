import { z } from 'zod';

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string(),
  pushEnabled: z.boolean(),
  coins: z.int(),
  themeId: z.string(),
  titles: z.array(z.string()),
  selectedTitle: z.string().nullable(),
  referralCode: z.string(),
  createdAt: z.iso.datetime(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

// The chain store file lets a device name the branches of the main chains without sending a seller ID anywhere.
import { z } from 'zod';
import { CATEGORIES } from '../invoices/categories.js';

export const chainStoresSchema = z.object({
  chains: z.array(
    z.object({
      brand: z.string(),
      category: z.enum(CATEGORIES),
      branches: z.string().describe('One line a branch: seller ID, district code and branch name, separated by tabs'),
    }),
  ),
});

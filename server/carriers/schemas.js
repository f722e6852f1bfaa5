import { z } from 'zod';
import { CARRIER_KINDS } from '../../domain/carrier/carrierTypes.js';

const storedCarrierSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  kind: z.enum(CARRIER_KINDS),
  label: z.string(),
  cardType: z.string().nullable(),
  externalId: z.string(),
  sortOrder: z.int(),
  status: z.enum(['linking', 'linked', 'failed', 'removed']),
  failureReason: z.enum(['notListed', 'unlinked', 'verifyCodeRejected']).nullable(),
});

export const carrierParams = z.object({ id: z.uuid() });
export const carrierResponse = { 200: storedCarrierSchema };
export const carrierListResponse = { 200: z.object({ carriers: z.array(storedCarrierSchema) }) };

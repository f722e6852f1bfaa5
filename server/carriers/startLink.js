import { redactCarrierId } from '../../domain/carrier/carrierTypes.js';
import { ApiError } from '../core/errors.js';
import { insertCarrier, listAllCarriers, markLinking, renameCarrier } from './queries.js';

const MAX_UNCONFIRMED_COUNT = 50;
// Two cards can share their last 4 digits, and two shops an account name.
const KINDS_WITH_AMBIGUOUS_ID = ['creditCard', 'ecommerce'];

function isSameCarrier(carrier, { kind, externalId, label }) {
  const hasSameId = carrier.kind === kind && carrier.externalId === externalId;
  return hasSameId && (!KINDS_WITH_AMBIGUOUS_ID.includes(kind) || carrier.label === label);
}

/** Stores a carrier as `linking`. A failed or removed carrier with the same details is reused. */
export async function startLink(client, owner, details) {
  const draft = { ...details, externalId: redactCarrierId(details.kind, details.externalId) };
  const carriers = await listAllCarriers(client, owner);
  const sameCarrier = carriers.find((carrier) => isSameCarrier(carrier, draft));
  if (sameCarrier?.status === 'linked') {
    throw new ApiError(409, 'CARRIER_ALREADY_LINKED', `carrier ${sameCarrier.id} has the same kind and externalId`);
  }
  if (sameCarrier) return markLinking(client, await renameCarrier(client, sameCarrier, draft.label));

  if (carriers.filter(({ status }) => status === 'linking' || status === 'failed').length >= MAX_UNCONFIRMED_COUNT) {
    throw new ApiError(
      409,
      'CARRIER_LIMIT_REACHED',
      `at most ${MAX_UNCONFIRMED_COUNT} carriers can be linking or failed`,
    );
  }
  return insertCarrier(client, owner, draft);
}

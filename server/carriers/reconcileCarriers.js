import { uniqBy } from 'es-toolkit';
import { MAX_LABEL_LENGTH } from '../../domain/carrier/carrierSchema.js';
import { getCarrierKind, redactCarrierId } from '../../domain/carrier/carrierTypes.js';
import { getPlatformKey, matchCarriers } from '../../domain/carrier/matchCarriers.js';
import { truncateText } from '../../domain/text.js';
import { markCarrierBillsLinked } from '../bills/queries.js';
import { insertCarrier, listAllCarriers, markLinked } from './queries.js';

// The app confirms a link when the Ministry's page closes. This covers an app that was terminated before that.
const LINK_TIMEOUT = '30 minutes';

function buildCarrier({ cardType, hiddenId, name }) {
  const kind = getCarrierKind(cardType);
  const label = truncateText(name, MAX_LABEL_LENGTH) || cardType;
  return { kind, label, cardType, externalId: redactCarrierId(kind, hiddenId) };
}

async function failUnlistedCarriers(client, { userId, barcode }, platformKeys) {
  await client.query(
    `update carriers
     set status = 'failed', failure_reason = case status when 'linked' then 'unlinked' else 'notListed' end
     where user_id = $1 and barcode = $2 and (
       (status = 'linked' and platform_key <> all($3)) or
       (status = 'linking' and link_started_at < now() - $4::interval))`,
    [userId, barcode, platformKeys, LINK_TIMEOUT],
  );
}

/**
 * Updates the stored carriers from the platform's list, keeping the member's labels, order and removals.
 * Resolves to whether a carrier became linked.
 *
 * @param client A client in a transaction that holds the member's lock.
 * @param owner `{ userId, barcode }`
 */
export async function reconcileCarriers(client, owner, listedCarriers) {
  const platformCarriers = uniqBy(listedCarriers, getPlatformKey).filter(({ hiddenId }) => hiddenId !== owner.barcode);
  const matches = matchCarriers(await listAllCarriers(client, owner), platformCarriers);
  let hasNewLink = false;

  for (const platformCarrier of platformCarriers) {
    const { id, status } =
      matches.get(platformCarrier) ?? (await insertCarrier(client, owner, buildCarrier(platformCarrier)));
    if (status === 'linked' || status === 'removed') continue;
    await markLinked(client, owner, {
      id,
      cardType: platformCarrier.cardType,
      platformKey: getPlatformKey(platformCarrier),
    });
    await markCarrierBillsLinked(client, id);
    hasNewLink = true;
  }
  await failUnlistedCarriers(client, owner, platformCarriers.map(getPlatformKey));
  return hasNewLink;
}

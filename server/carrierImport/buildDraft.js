import { omit } from 'es-toolkit';
import { getPlatformKey } from '../../domain/carrier/matchCarriers.js';
import { findDistrictCode } from '../../domain/districts/findDistrictCode.js';
import { invoiceSchema } from '../../domain/invoices/schema.js';
import { getStoreName } from '../../domain/sellers/storeName.js';

/** An invoice can win with only its number and date, so no other malformed field may get it rejected. */
function omitInvalidFields(draft) {
  const issues = invoiceSchema.safeParse(draft).error?.issues ?? [];
  const invalidFields = issues.map(({ path }) => path[0]);
  return omit(draft, invalidFields);
}

/** Converts an invoice header of the platform to a draft. */
export function buildDraft({ sellerAddress, cardType, hiddenId, ...header }, carriersByKey, barcode) {
  const carrier = carriersByKey.get(getPlatformKey({ cardType, hiddenId }));
  return omitInvalidFields({
    ...header,
    source: 'carrier',
    storeName: getStoreName(header.storeName),
    districtCode: findDistrictCode(sellerAddress),
    carrierId: carrier?.id,
    carrierName: carrier?.label ?? barcode,
  });
}

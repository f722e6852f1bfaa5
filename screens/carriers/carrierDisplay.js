import { UTILITY_NUMBER_PATTERN } from '../../domain/carrier/utilityBarcodes.js';
import { ROC_YEAR_OFFSET } from '../../domain/dates.js';
import { formatLastDigits } from '../../locales/formatLastDigits.js';

/** The `icon` and `tone` of each kind's row. */
export const KIND_STYLES = {
  mobileBarcode: { icon: 'barcode-outline', tone: 'accent' },
  transitCard: { icon: 'bus-outline', tone: 'blue' },
  creditCard: { icon: 'card-outline', tone: 'purple' },
  telecom: { icon: 'phone-portrait-outline', tone: 'green' },
  utility: { icon: 'water-outline', tone: 'teal' },
  ecommerce: { icon: 'bag-handle-outline', tone: 'orange' },
  crossBorderEmail: { icon: 'mail-outline', tone: 'pink' },
};

/** Returns the part of a carrier's ID that helps the user recognize it, or null for an encrypted card number. */
export function formatCarrierId({ kind, externalId }, { formatMonth }) {
  if (kind === 'utility' && UTILITY_NUMBER_PATTERN.test(externalId)) {
    return `· ${formatMonth(`${Number(externalId.slice(0, 3)) + ROC_YEAR_OFFSET}-${externalId.slice(3, 5)}`)}`;
  }
  if (/^\d{4,}$/.test(externalId)) return formatLastDigits(externalId);
  return kind === 'creditCard' ? null : `· ${externalId}`;
}

import { getCardColor } from '../constants/cardColors.js';
import { LIGHT_COLORS } from '../constants/colors.js';
import { findCardNumberError } from '../domain/memberCards.js';

/**
 * @typedef {object} WidgetContent
 * @property {string} title
 * @property {string} color The background, as `#RRGGBB`.
 * @property {string} route The screen that a tap opens.
 * @property {{ symbology: string, text: string } | null} barcode
 * @property {string} emptyMessage Shown when `barcode` is null.
 */

/**
 * Returns the content of each widget, by the name that the native projects register it under.
 *
 * @returns {{ MobileBarcode: WidgetContent, MemberCard: WidgetContent }}
 */
export function buildWidgetContents(t, { isMember, mobileBarcode, card }) {
  const isCardEncodable = card && !findCardNumberError(card);
  return {
    MobileBarcode: {
      title: t('widgets:MobileBarcode.title'),
      color: LIGHT_COLORS.accent,
      route: '/barcode',
      barcode: mobileBarcode ? { symbology: 'code39', text: mobileBarcode } : null,
      emptyMessage: t(isMember ? 'widgets:MobileBarcode.empty' : 'widgets:signedOut'),
    },
    MemberCard: {
      title: card?.storeName ?? t('widgets:MemberCard.title'),
      color: getCardColor(card?.color),
      route: card ? `/cards/${card.id}` : '/cards',
      barcode: isCardEncodable ? { symbology: card.symbology, text: card.cardNumber } : null,
      emptyMessage: t(isMember ? 'widgets:MemberCard.empty' : 'widgets:signedOut'),
    },
  };
}

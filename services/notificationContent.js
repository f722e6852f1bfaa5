import { getFormatters } from '../locales/formatters.js';

/** Returns the `{ title, body, url }` of a server notification, in the language of the i18next instance `i18n`. */
export function getNotificationContent({ type, payload }, i18n) {
  const t = i18n.getFixedT(null, 'notifications');
  const { formatMoney, formatPeriod } = getFormatters(i18n.language);

  switch (type) {
    case 'win':
      return {
        title: t('win.title', { amount: formatMoney(payload.prizeAmount) }),
        body: t('win.body', { period: formatPeriod(payload.periodId), tier: t(`common:tiers.${payload.prizeTier}`) }),
        url: `/invoice/${payload.invoiceId}`,
      };
    case 'drawUpdate':
      return {
        title: t('drawUpdate.title'),
        body: t('drawUpdate.body', { period: formatPeriod(payload.periodId) }),
        url: '/winning-numbers',
      };
    case 'carrierImport':
      return {
        title: t('carrierImport.title', { count: payload.invoiceCount }),
        body: t('carrierImport.body'),
        url: '/',
      };
    default:
      // A newer server can send a type that this version of the app does not know.
      return { title: t('unknown.title'), body: t('unknown.body'), url: '/notifications' };
  }
}

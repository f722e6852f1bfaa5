import { useTranslation } from 'react-i18next';

const BENEFITS = [
  { name: 'automatic', icon: 'cash-outline', tone: 'gold' },
  { name: 'stampTax', icon: 'pricetag-outline', tone: 'green' },
  { name: 'privacy', icon: 'lock-closed-outline', tone: 'blue' },
];

/** Returns the `ListRow` props of what a prize account gives. */
export function useBenefits() {
  const { t } = useTranslation('prizeAccount');
  return BENEFITS.map(({ name, icon, tone }) => ({
    icon,
    tone,
    title: t(`benefits.${name}.title`),
    subtitle: t(`benefits.${name}.subtitle`),
  }));
}

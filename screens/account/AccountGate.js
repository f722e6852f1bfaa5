import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

const BENEFITS = [
  { name: 'backup', icon: 'cloud-done-outline', tone: 'accent' },
  { name: 'carrier', icon: 'barcode-outline', tone: 'green' },
  { name: 'rewards', icon: 'gift-outline', tone: 'gold' },
];

/** A `MemberGate` that tells a guest what an account gives. */
export function AccountGate(props) {
  const { t } = useTranslation('account');
  const intro = { illustration: { icon: 'person' }, title: t('register.heading'), message: t('signIn.message') };
  const benefits = BENEFITS.map(({ name, ...rowProps }) => ({ title: t(`benefits.${name}`), ...rowProps }));
  return <MemberGate intro={intro} benefits={benefits} {...props} />;
}

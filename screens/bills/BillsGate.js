import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

export function BillsGate({ children }) {
  const { t } = useTranslation('bills');
  const intro = { illustration: { icon: 'wallet' }, title: t('intro.title'), message: t('intro.message') };
  const benefits = [
    { icon: 'scan-outline', tone: 'blue', title: t('intro.scan') },
    { icon: 'receipt-outline', tone: 'green', title: t('intro.receipts') },
    { icon: 'link-outline', tone: 'purple', title: t('intro.link') },
  ];
  return (
    <MemberGate title={t('title')} intro={intro} benefits={benefits}>
      {children}
    </MemberGate>
  );
}

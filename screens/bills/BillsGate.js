import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

export function BillsGate({ children }) {
  const { t } = useTranslation('bills');
  const intro = { illustration: { icon: 'wallet' }, title: t('intro.title'), message: t('intro.message') };
  return (
    <MemberGate title={t('title')} intro={intro}>
      {children}
    </MemberGate>
  );
}

import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

export function CardsGate({ children }) {
  const { t } = useTranslation('cards');
  const intro = { illustration: { subject: 'card' }, title: t('intro.title'), message: t('intro.message') };
  return (
    <MemberGate title={t('title')} intro={intro} isUsableOffline>
      {children}
    </MemberGate>
  );
}

import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

export function CardsGate({ children }) {
  const { t } = useTranslation('cards');
  const intro = { illustration: { subject: 'card' }, title: t('intro.title'), message: t('intro.message') };
  const benefits = [
    { icon: 'scan-outline', tone: 'blue', title: t('intro.scan') },
    { icon: 'cloud-offline-outline', tone: 'green', title: t('intro.offline') },
    { icon: 'share-outline', tone: 'purple', title: t('intro.share') },
  ];
  return (
    <MemberGate title={t('title')} intro={intro} benefits={benefits} isUsableOffline>
      {children}
    </MemberGate>
  );
}

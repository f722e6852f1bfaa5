import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

export function FootprintGate({ children }) {
  const { t } = useTranslation('footprint');
  return (
    <MemberGate
      isUsableOffline
      title={t('title')}
      intro={{ illustration: { icon: 'map' }, title: t('intro.title'), message: t('intro.message') }}
      benefits={[
        { icon: 'map-outline', tone: 'blue', title: t('intro.maps') },
        { icon: 'location-outline', tone: 'green', title: t('intro.districts') },
        { icon: 'share-outline', tone: 'purple', title: t('intro.share') },
      ]}
    >
      {children}
    </MemberGate>
  );
}

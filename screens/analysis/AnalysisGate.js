import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

export function AnalysisGate({ children }) {
  const { t } = useTranslation('analysis');
  return (
    <MemberGate
      isUsableOffline
      title={t('title')}
      intro={{ illustration: { subject: 'chart' }, title: t('intro.title'), message: t('intro.message') }}
      benefits={[
        { icon: 'pie-chart-outline', tone: 'orange', title: t('intro.categories') },
        { icon: 'storefront-outline', tone: 'green', title: t('intro.stores') },
        { icon: 'pricetags-outline', tone: 'purple', title: t('intro.prices') },
      ]}
    >
      {children}
    </MemberGate>
  );
}

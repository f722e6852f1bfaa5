import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';

const BENEFITS = [
  { name: 'tasks', icon: 'ribbon-outline', tone: 'green' },
  { name: 'pet', icon: 'egg-outline', tone: 'orange' },
  { name: 'extraNumbers', icon: 'sparkles-outline', tone: 'purple' },
];

export function RewardsGate(props) {
  const { t } = useTranslation('rewards');
  return (
    <MemberGate
      intro={{ illustration: { subject: 'gift' }, title: t('intro.title'), message: t('intro.message') }}
      benefits={BENEFITS.map(({ name, ...rowProps }) => ({ ...rowProps, title: t(`intro.${name}`) }))}
      {...props}
    />
  );
}

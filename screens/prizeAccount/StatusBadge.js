import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge.js';

const STATUS_TONES = { unset: 'neutral', pending: 'orange', active: 'green', rejected: 'red' };

export function StatusBadge({ status }) {
  const { t } = useTranslation('prizeAccount');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

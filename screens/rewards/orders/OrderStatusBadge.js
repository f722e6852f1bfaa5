import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';

const TONES_BY_STATUS = { awaitingAddress: 'orange', processing: 'blue', shipped: 'green', cancelled: 'neutral' };

export function OrderStatusBadge({ status }) {
  const { t } = useTranslation('shop');
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`orders.statuses.${status}`)} />;
}

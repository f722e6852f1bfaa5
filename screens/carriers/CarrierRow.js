import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatCarrierId, KIND_STYLES } from './carrierDisplay.js';

const STATUS_TONES = { linking: 'orange', linked: 'green', failed: 'red' };

/** `isBusy` is true while a request about `carrier` waits for the Ministry. */
export function CarrierRow({ carrier, isBusy, ...rowProps }) {
  const { t } = useTranslation('carriers');
  const formatters = useFormatters();
  const { kind, label, status, failureReason } = carrier;
  const description = compact([t(`kinds.${kind}`), formatCarrierId(carrier, formatters)]).join(' ');

  return (
    <ListRow
      {...KIND_STYLES[kind]}
      title={label}
      subtitle={failureReason ? t(`failures.${failureReason}`) : description}
      lineCount={2}
      trailing={
        isBusy ? <Badge label={t('checking')} /> : <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
      }
      isDisabled={isBusy}
      {...rowProps}
    />
  );
}

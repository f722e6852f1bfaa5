import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';

/** The numbers of invoices that belong to no district, by reason. */
export function OffMapCounts({ footprint }) {
  const { t } = useTranslation('footprint');
  const exclusions = [
    { reason: 'remote', icon: 'globe-outline', count: footprint.remoteCount },
    { reason: 'unknown', icon: 'help-circle-outline', count: footprint.unknownCount },
  ].filter(({ count }) => count > 0);
  if (exclusions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('offMap.title')} />
      <ListGroup>
        {exclusions.map(({ reason, icon, count }) => (
          <ListRow
            key={reason}
            accessible
            icon={icon}
            title={t(`offMap.${reason}`)}
            value={t('passbook:invoiceCount', { count })}
          />
        ))}
      </ListGroup>
    </>
  );
}

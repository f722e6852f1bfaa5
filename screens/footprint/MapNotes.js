import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';

/** The numbers of invoices that stay off the map, how districts are counted, and the credit for the shapes. */
export function MapNotes({ footprint }) {
  const { t } = useTranslation('footprint');
  const exclusions = [
    { reason: 'remote', icon: 'globe-outline', count: footprint.remoteCount },
    { reason: 'unknown', icon: 'help-circle-outline', count: footprint.unknownCount },
  ].filter(({ count }) => count > 0);

  return (
    <>
      {exclusions.length > 0 && (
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
      )}
      <Text variant="caption" color="secondary" style={styles.note}>
        {t('countingNote')}
      </Text>
      <Text variant="caption" color="secondary" style={styles.note}>
        {t('credit')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { VirtualListGroup } from '../../components/VirtualListGroup.js';
import { SPACING } from '../../constants/layout.js';

function SkippedRow({ rowNumber, reason, text }) {
  const { t } = useTranslation('fileImport');
  const explanation = t(`reasons.${reason}`);
  return (
    <View accessible style={styles.row}>
      <Text>{rowNumber ? t('skippedRow', { rowNumber, explanation }) : explanation}</Text>
      <Text variant="caption" color="secondary" isMonospace numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

/** Scrolls `children`, followed by every skipped row. */
export function SkippedRowList({ skippedRows, children }) {
  const { t } = useTranslation('fileImport');
  const header = (
    <>
      {children}
      {skippedRows.length > 0 && <SectionHeader title={t('notImported')} />}
    </>
  );
  return <VirtualListGroup data={skippedRows} renderRow={(row) => <SkippedRow {...row} />} header={header} />;
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../components/ListGroup.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { GUTTER, SPACING } from '../../constants/layout.js';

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
  return (
    <FlashList
      data={skippedRows}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === skippedRows.length - 1}>
          <SkippedRow {...item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {skippedRows.length > 0 && <SectionHeader title={t('notImported')} />}
        </View>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

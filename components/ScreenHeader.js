import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, HEIGHTS, SPACING } from '../constants/layout.js';
import { IconButton } from './IconButton.js';
import { goBack } from './navigation.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

export function TabHeader({ title, actions }) {
  return (
    <Row gap={SPACING.sm} style={styles.tabHeader}>
      <Text role="heading" variant="tabTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

export function StackHeader({ title, actions, onBack = goBack }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.stackHeader}>
      <Row style={styles.side}>
        <IconButton icon="arrow-back" size={24} label={t('back')} onPress={() => onBack()} />
      </Row>
      <Text role="heading" variant="title" align="center" numberOfLines={1} style={styles.stackTitle}>
        {title}
      </Text>
      <Row gap={0} justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 64, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
  title: { flex: 1 },
  stackHeader: { minHeight: 60, paddingHorizontal: 6, paddingBottom: SPACING.xs },
  stackTitle: { flexShrink: 1 },
  side: { flex: 1, minWidth: HEIGHTS.touchTarget },
});

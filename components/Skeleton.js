import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Card } from './Card.js';
import { ListGroup } from './ListGroup.js';
import { Row } from './Row.js';

function Placeholder({ width, height, borderRadius = RADII.badge }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.inset }} />;
}

/** The loading state of a screen: an optional card of `cardHeight`, then `rowCount` list rows. */
export function Skeleton({ cardHeight, rowCount = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('loading')} style={styles.skeleton}>
      {cardHeight && (
        <Card style={{ height: cardHeight }}>
          <Placeholder width="35%" height={14} />
          <Placeholder width="60%" height={28} />
        </Card>
      )}
      <ListGroup>
        {range(rowCount).map((index) => (
          <Row key={index} style={styles.row}>
            <Placeholder width={38} height={38} borderRadius={RADII.tile} />
            <View style={styles.lines}>
              <Placeholder width="55%" height={13} />
              <Placeholder width="35%" height={10} />
            </View>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: { height: HEIGHTS.rowWithSubtitle, paddingHorizontal: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { RADII, SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../contexts/ThemeContext.js';

function NumberList({ numbers }) {
  const { text, tint } = useTheme().tones.purple;
  return (
    <Row gap={6} justify="flex-end" style={styles.numbers}>
      {numbers.map((number) => (
        <Text key={number} variant="title" isMonospace color={text} style={[styles.number, { backgroundColor: tint }]}>
          {number}
        </Text>
      ))}
    </Row>
  );
}

/** The app's own numbers, in purple: gold is for government prizes. Each of `rows` is `{ title, numbers }`. */
export function ExtraDrawGroup({ rows, note }) {
  const { t } = useTranslation('rewards');
  return (
    <ListGroup>
      <ListRow icon="sparkles-outline" tone="purple" title={t('extra.title')} subtitle={t('extra.subtitle')} />
      {rows.map(({ title, numbers }) => (
        <ListRow key={title} accessible title={title} trailing={<NumberList numbers={numbers} />} />
      ))}
      <Text variant="caption" color="secondary" style={styles.note}>
        {note}
      </Text>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  numbers: { flexWrap: 'wrap', maxWidth: '62%' },
  number: { overflow: 'hidden', paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADII.badge },
  note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

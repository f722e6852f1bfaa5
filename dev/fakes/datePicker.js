import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { addDays, addMonths, getMonthKey, getWeekday } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const DAY_WIDTH = 41;

function Calendar({ date, maxDate, onSelect }) {
  const { formatMonth } = useFormatters();
  const [monthKey, setMonthKey] = useState(getMonthKey(date));
  const firstDate = `${monthKey}-01`;
  const selectableDates = range(31)
    .map((index) => addDays(firstDate, index))
    .filter((day) => getMonthKey(day) === monthKey && day <= maxDate);

  return (
    <View style={styles.calendar}>
      <Row justify="space-between">
        <IconButton icon="chevron-back" label="Previous month" onPress={() => setMonthKey(addMonths(monthKey, -1))} />
        <Text variant="title">{formatMonth(monthKey)}</Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => setMonthKey(addMonths(monthKey, 1))} />
      </Row>
      <View style={styles.days}>
        <View style={{ width: getWeekday(firstDate) * DAY_WIDTH }} />
        {selectableDates.map((day, index) => (
          <Button
            key={day}
            isCompact
            variant={day === date ? 'primary' : 'text'}
            label={String(index + 1)}
            onPress={() => onSelect(day)}
            style={styles.day}
          />
        ))}
      </View>
    </View>
  );
}

export function createFakeDatePicker() {
  return { Calendar, openDialog: null };
}

const styles = StyleSheet.create({
  calendar: { width: 7 * DAY_WIDTH, minHeight: 310 },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: DAY_WIDTH, paddingHorizontal: 0 },
});

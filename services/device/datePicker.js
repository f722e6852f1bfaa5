import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';

/** Takes and reports `YYYY-MM-DD` dates. The native picker works in the phone's time zone, so both conversions do. */
function Calendar({ date, maxDate, language, isDark, accentColor, onSelect, onDismiss }) {
  const iosProps = { display: 'inline', locale: language, themeVariant: isDark ? 'dark' : 'light', accentColor };
  return (
    <DateTimePicker
      mode="date"
      value={moment(date).toDate()}
      maximumDate={moment(maxDate).endOf('day').toDate()}
      onValueChange={(_event, selectedDate) => onSelect(moment(selectedDate).format('YYYY-MM-DD'))}
      onDismiss={onDismiss}
      {...(Platform.OS === 'ios' && iosProps)}
    />
  );
}

/** `Calendar` is an inline view when `isInline`, and otherwise opens a system dialog when it mounts. */
export function createDatePicker() {
  return { Calendar, isInline: Platform.OS === 'ios' };
}

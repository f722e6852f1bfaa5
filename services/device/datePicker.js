import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';

// The native pickers work in the phone's time zone, so both conversions do.
function toPickerProps({ date, maxDate, onSelect }) {
  return {
    mode: 'date',
    value: moment(date).toDate(),
    maximumDate: moment(maxDate).endOf('day').toDate(),
    onValueChange: (_event, selectedDate) => onSelect(moment(selectedDate).format('YYYY-MM-DD')),
  };
}

function Calendar({ language, accentColor, ...options }) {
  return <DateTimePicker {...toPickerProps(options)} display="inline" locale={language} accentColor={accentColor} />;
}

function openDialog(options) {
  DateTimePickerAndroid.open(toPickerProps(options));
}

/**
 * iOS has the inline view `Calendar`, and Android has `openDialog`; the other is null.
 * Both take `{ date, maxDate, onSelect }`, with `YYYY-MM-DD` dates.
 */
export function createDatePicker() {
  return Platform.OS === 'ios' ? { Calendar, openDialog: null } : { Calendar: null, openDialog };
}

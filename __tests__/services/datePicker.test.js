import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { createDatePicker } from '../../services/device/datePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker, and returns the props that the library receives. */
function openPicker(onSelect) {
  const { Calendar, openDialog } = createDatePicker();
  const options = { date: '2027-01-03', maxDate: '2027-01-08', onSelect };
  if (openDialog) {
    openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<Calendar {...options} />);
  return DateTimePicker.mock.lastCall[0];
}

test("opens at the date in the phone's time zone", () => {
  expect(openPicker().value).toEqual(new Date(2027, 0, 3));
});

test('reports the day that the picker shows, whatever its time', () => {
  const onSelect = jest.fn();

  openPicker(onSelect).onValueChange({}, new Date(2027, 0, 5, 23, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-05');
});

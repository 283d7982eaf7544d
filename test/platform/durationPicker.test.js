import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DurationPicker from '../../platform/DurationPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the system's picker receives. */
const renderPicker = (durationMin, onChange) => {
  render(
    <DurationPicker
      durationMin={durationMin}
      onChange={onChange}
      onClose={() => {}}
    />,
  );
  const picker = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  return picker.mock.lastCall[0];
};

test.each([
  [95, '01:35'],
  [1440, '23:59'],
])('shows %i minutes as %s UTC', (durationMin, expectedTime) => {
  const { timeZoneName, value } = renderPicker(durationMin);

  expect(timeZoneName).toBe('UTC');
  expect(value.toISOString()).toContain(`T${expectedTime}`);
});

test('reports the chosen time as minutes', () => {
  const durations = [];
  const { onValueChange } = renderPicker(30, durationMin =>
    durations.push(durationMin),
  );

  onValueChange({}, new Date('2020-01-01T02:10:00Z'));

  expect(durations).toEqual([130]);
});

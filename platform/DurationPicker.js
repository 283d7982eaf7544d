import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The duration is shown as a time on a fixed UTC day, which has no daylight-saving change.
const DAY_START_MS = Date.UTC(2020, 0, 1);
const MAX_PICKER_MIN = 23 * 60 + 59;
const PICKER_OPTIONS = {
  mode: 'time',
  display: 'spinner',
  timeZoneName: 'UTC',
};

const toDate = durationMin =>
  new Date(DAY_START_MS + Math.min(durationMin, MAX_PICKER_MIN) * 60000);

const toDurationMin = date => date.getUTCHours() * 60 + date.getUTCMinutes();

const AndroidDurationPicker = ({ durationMin, onChange, onClose }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      is24Hour: true,
      value: toDate(durationMin),
      onValueChange: (event, date) => {
        onChange(toDurationMin(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
};

// The countdown mode can miss its first change. en_GB gives the time mode 24 hours.
const IosDurationPicker = ({ durationMin, onChange }) => (
  <DateTimePicker
    {...PICKER_OPTIONS}
    locale="en_GB"
    value={toDate(durationMin)}
    onValueChange={(event, date) => onChange(toDurationMin(date))}
  />
);

export default Platform.OS === 'ios'
  ? IosDurationPicker
  : AndroidDurationPicker;

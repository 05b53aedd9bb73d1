import {TextInput} from 'react-native';
import {convertToMsOfDay} from '../src/domain/dates/localTime';
import type {DatePickerProps} from '../src/services/datePicker/datePicker';

/** Takes "2027-01-21" in date mode and "09:30" in time mode. */
export function TestDatePicker({mode, value, onChange}: DatePickerProps) {
  return (
    <TextInput
      aria-label="Picker value"
      onChangeText={text =>
        onChange(
          mode === 'date'
            ? {...value, localDate: text}
            : {...value, msOfDay: convertToMsOfDay(text)},
        )
      }
    />
  );
}

import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {
  convertToLocalDateTime,
  convertToWallClockMs,
  type LocalDateTime,
} from '../../domain/dates/localTime';
import type {DatePickerProps} from './datePicker';

function convertToUtcDate(dateTime: LocalDateTime): Date {
  return new Date(convertToWallClockMs(dateTime));
}

/** Runs the picker in UTC, so that it edits the wall-clock reading itself. */
export function IosDatePicker({
  mode,
  value,
  minimum,
  maximum,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      timeZoneName="UTC"
      themeVariant={isDark ? 'dark' : 'light'}
      value={convertToUtcDate(value)}
      minimumDate={convertToUtcDate(minimum)}
      maximumDate={convertToUtcDate(maximum)}
      onValueChange={(_event, date) =>
        onChange(
          convertToLocalDateTime({
            epochMs: date.getTime(),
            utcOffsetMinutes: 0,
          }),
        )
      }
    />
  );
}

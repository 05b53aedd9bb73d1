import type {CSSProperties, ReactElement} from 'react';
import {
  convertToClockTime,
  convertToMsOfDay,
} from '../../src/domain/dates/localTime';
import type {DatePickerProps} from '../../src/services/datePicker/datePicker';
import {darkColors, lightColors} from '../../src/styles/colors';
import {fonts} from '../../src/styles/typography';

export function BrowserDatePicker({
  mode,
  value,
  minimum,
  maximum,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  const colors = isDark ? darkColors : lightColors;
  const style: CSSProperties = {
    alignSelf: 'stretch',
    padding: 16,
    border: 0,
    borderRadius: 12,
    background: colors.muted,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `20px ${fonts.regular}`,
  };

  if (mode === 'time') {
    return (
      <input
        type="time"
        aria-label="Time"
        style={style}
        defaultValue={convertToClockTime(value.msOfDay)}
        onChange={({target}) =>
          target.value &&
          onChange({...value, msOfDay: convertToMsOfDay(target.value)})
        }
      />
    );
  }
  return (
    <input
      type="date"
      aria-label="Date"
      style={style}
      defaultValue={value.localDate}
      min={minimum.localDate}
      max={maximum.localDate}
      onChange={({target}) =>
        target.value && onChange({...value, localDate: target.value})
      }
    />
  );
}

import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatDate, formatTime} from '../../domain/dates/formatDate';
import {EARLIEST_DATE} from '../../domain/dates/localDate';
import {clampDateTime, type LocalDateTime} from '../../domain/dates/localTime';
import {Dialog} from '../ui/Dialog';
import {SegmentedControl} from '../ui/SegmentedControl';

const EARLIEST: LocalDateTime = {localDate: EARLIEST_DATE, msOfDay: 0};
const LATEST: LocalDateTime = {localDate: '2100-01-01', msOfDay: 0};

interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time' | 'dateAndTime';
  initialValue: LocalDateTime;
  maximum?: LocalDateTime;
  /** Called before onClose, and only if the user moved the picker. */
  onChange(value: LocalDateTime): void;
  onClose(): void;
}

export function DateTimeDialog({
  title,
  mode,
  initialValue,
  maximum = LATEST,
  onChange,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const {DatePicker} = useServices();
  const {isDark} = useTheme();
  const {uses24HourClock} = useRegion();
  const [pickedValue, setPickedValue] = useState<LocalDateTime | null>(null);
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>(
    mode === 'time' ? 'time' : 'date',
  );
  const value = pickedValue ?? initialValue;

  function confirmValue(): void {
    if (pickedValue) {
      onChange(pickedValue);
    }
    onClose();
  }

  return (
    <Dialog
      title={title}
      action={{label: 'Done', onPress: confirmValue}}
      onDismiss={onClose}>
      {mode === 'dateAndTime' && (
        <SegmentedControl
          label="Date or time"
          choices={[
            {
              value: 'date',
              label: formatDate(value.localDate, 'shortWeekdayDayMonth'),
            },
            {value: 'time', label: formatTime(value.msOfDay, uses24HourClock)},
          ]}
          value={pickerMode}
          onChange={setPickerMode}
        />
      )}
      <View style={styles.picker}>
        <DatePicker
          key={pickerMode}
          mode={pickerMode}
          value={value}
          minimum={EARLIEST}
          maximum={maximum}
          isDark={isDark}
          onChange={nextValue =>
            setPickedValue(clampDateTime(nextValue, EARLIEST, maximum))
          }
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center'},
});

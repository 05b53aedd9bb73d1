import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import {formatTime} from '../../domain/dates/formatDate';
import {
  type ClockTime,
  convertToClockTime,
  convertToMsOfDay,
} from '../../domain/dates/localTime';
import {PickerButton} from '../ui/PickerButton';
import {Text} from '../ui/Text';
import {DateTimeDialog} from './DateTimeDialog';

/** The picker needs a date, and any one within its limits serves. */
const ARBITRARY_DATE = '2020-01-01';

interface TimeButtonProps {
  label: string;
  value: ClockTime;
  onChange(value: ClockTime): void;
}

export function TimeButton({
  label,
  value,
  onChange,
}: TimeButtonProps): ReactElement {
  const {uses24HourClock} = useRegion();
  const [isOpen, setIsOpen] = useState(false);
  const msOfDay = convertToMsOfDay(value);
  return (
    <View style={styles.container}>
      <PickerButton
        label={label}
        valueText={formatTime(msOfDay, uses24HourClock)}
        leading={
          <Text variant="secondary" color="secondaryText" isCompact>
            {label}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          title={label}
          mode="time"
          initialValue={{localDate: ARBITRARY_DATE, msOfDay}}
          onChange={dateTime => onChange(convertToClockTime(dateTime.msOfDay))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});

import {type ReactElement, useState} from 'react';
import {formatDate} from '../../domain/dates/formatDate';
import type {LocalDate} from '../../domain/dates/localDate';
import {PickerButton} from '../ui/PickerButton';
import {DateTimeDialog} from './DateTimeDialog';

interface DateButtonProps {
  label: string;
  value: LocalDate;
  today: LocalDate;
  onChange(value: LocalDate): void;
}

export function DateButton({
  label,
  value,
  today,
  onChange,
}: DateButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        valueText={
          value === today ? 'Today' : formatDate(value, 'dayMonthYear')
        }
        trailingIcon="calendar"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          title={label}
          mode="date"
          initialValue={{localDate: value, msOfDay: 0}}
          onChange={({localDate}) => onChange(localDate)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

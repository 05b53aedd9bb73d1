import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {LocalDate} from '../../domain/dates/localDate';
import type {RecurringFormValues} from '../../domain/recurring/recurringForm';
import {DateButton} from '../dates/DateButton';
import {FormField} from '../ui/FormField';

export function StartDateField({today}: {today: LocalDate}): ReactElement {
  const {field} = useController<RecurringFormValues, 'startDate'>({
    name: 'startDate',
  });
  return (
    <FormField label="Count from">
      <DateButton
        label="Count from"
        value={field.value}
        today={today}
        onChange={field.onChange}
      />
    </FormField>
  );
}

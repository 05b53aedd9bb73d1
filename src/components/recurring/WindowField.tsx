import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  hasValidWindow,
  type IncomeFormValues,
} from '../../domain/recurring/incomeForm';
import type {CountingWindow} from '../../domain/recurring/incomeSource';
import {spacing} from '../../styles/layout';
import {TimeButton} from '../dates/TimeButton';
import type {Choice} from '../ui/choice';
import {FormField} from '../ui/FormField';
import {SegmentedControl} from '../ui/SegmentedControl';

const CHOICES: Choice<CountingWindow>[] = [
  {value: 'allDay24h', label: 'All day'},
  {value: 'workHours', label: 'Work hours'},
];

export function WindowField(): ReactElement {
  const {field, fieldState} = useController<IncomeFormValues, 'window'>({
    name: 'window',
    rules: {
      validate: (_window, values) =>
        hasValidWindow(values) || 'Choose two different times.',
    },
  });
  const {field: start} = useController<IncomeFormValues, 'workStart'>({
    name: 'workStart',
    rules: {deps: 'window'},
  });
  const {field: end} = useController<IncomeFormValues, 'workEnd'>({
    name: 'workEnd',
    rules: {deps: 'window'},
  });
  const hasWorkHours = field.value === 'workHours';

  return (
    <FormField
      label="Count it"
      error={fieldState.error?.message}
      hint={
        hasWorkHours && end.value < start.value
          ? 'These hours cross midnight. Each work day counts its own early morning and late evening.'
          : undefined
      }>
      <SegmentedControl
        label="Count it"
        choices={CHOICES}
        value={field.value}
        onChange={field.onChange}
      />
      {hasWorkHours && (
        <View style={styles.times}>
          <TimeButton
            label="From"
            value={start.value}
            onChange={start.onChange}
          />
          <TimeButton label="To" value={end.value} onChange={end.onChange} />
        </View>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  times: {flexDirection: 'row', gap: spacing.sm, marginTop: 2},
});

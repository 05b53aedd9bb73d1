import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import {formatWeekday} from '../../domain/dates/formatDate';
import {listWeekdays} from '../../domain/dates/localDate';
import type {IncomeFormValues} from '../../domain/recurring/incomeForm';
import {spacing} from '../../styles/layout';
import {Chip} from '../ui/Chip';
import {FormField} from '../ui/FormField';

export function WorkDaysField(): ReactElement {
  const {firstWeekday} = useRegion();
  const {field, fieldState} = useController<IncomeFormValues, 'workDays'>({
    name: 'workDays',
    rules: {
      validate: workDays => workDays.length > 0 || 'Choose at least one day.',
    },
  });

  function toggleWeekday(weekday: number): void {
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(workDay => workDay !== weekday)
        : [...field.value, weekday],
    );
  }

  return (
    <FormField label="Work days" error={fieldState.error?.message}>
      <View style={styles.days}>
        {listWeekdays(firstWeekday).map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            text={formatWeekday(weekday).slice(0, 2)}
            flexBasis={0}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  days: {flexDirection: 'row', gap: spacing.xs},
});

import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatMagnitude} from '../../domain/money/formatAmount';
import {describeAmountError} from '../../domain/money/parseAmount';
import {CYCLES, MAX_CUSTOM_DAYS} from '../../domain/recurring/cycle';
import {CYCLE_NAMES} from '../../domain/recurring/describeTerms';
import {
  parseCustomDays,
  parseFormAmount,
  type RecurringFormValues,
} from '../../domain/recurring/recurringForm';
import {MAX_NAME_LENGTH} from '../../domain/text';
import {spacing} from '../../styles/layout';
import {Chip} from '../ui/Chip';
import {FormField} from '../ui/FormField';
import {Text} from '../ui/Text';
import {FormTextField} from './FormTextField';

/** Longer than any valid number, so that a long paste is refused, not cut to fit. */
const MAX_NUMBER_TEXT_LENGTH = 30;

interface TermsFieldsProps {
  namePlaceholder: string;
  amountLabel: string;
  cycleLabel: string;
}

/** The name, amount and cycle of an income source or a fixed cost. */
export function TermsFields({
  namePlaceholder,
  amountLabel,
  cycleLabel,
}: TermsFieldsProps): ReactElement {
  const format = useAmountFormat();
  const {getValues, setValue} = useFormContext<RecurringFormValues>();
  const {field: cycleField} = useController<RecurringFormValues, 'cycle'>({
    name: 'cycle',
  });
  const symbol = (
    <Text color="secondaryText">{(format.prefix + format.suffix).trim()}</Text>
  );

  function groupAmountDigits(): void {
    const {amountMinor} = parseFormAmount(getValues(), format);
    if (amountMinor !== null) {
      setValue('amountText', formatMagnitude(amountMinor, format));
    }
  }

  return (
    <>
      <FormTextField
        name="name"
        label="Name"
        placeholder={namePlaceholder}
        maxLength={MAX_NAME_LENGTH}
        findError={({name}) =>
          name.trim() === '' ? 'Enter a name.' : undefined
        }
      />
      <FormTextField
        name="amountText"
        label={amountLabel}
        placeholder="0"
        inputMode={format.minorDigits === 0 ? 'numeric' : 'decimal'}
        maxLength={MAX_NUMBER_TEXT_LENGTH}
        leading={format.prefix !== '' && symbol}
        trailing={format.suffix !== '' && symbol}
        selectTextOnFocus
        onBlur={groupAmountDigits}
        onChangeText={() => setValue('storedAmountMinor', null)}
        findError={values => {
          const {error} = parseFormAmount(values, format);
          return error ? describeAmountError(error, format) : undefined;
        }}
      />
      <FormField label={cycleLabel}>
        <View role="radiogroup" aria-label={cycleLabel} style={styles.chips}>
          {CYCLES.map((cycle, index) => (
            <Chip
              key={cycle}
              role="radio"
              label={CYCLE_NAMES[cycle]}
              // The middle column holds the longest name.
              flexBasis={index % 3 === 1 ? '36%' : '27%'}
              isSelected={cycle === cycleField.value}
              onPress={() => cycleField.onChange(cycle)}
            />
          ))}
        </View>
      </FormField>
      {cycleField.value === 'custom' && (
        <FormTextField
          name="customDaysText"
          label="Days between payments"
          inputMode="numeric"
          maxLength={MAX_NUMBER_TEXT_LENGTH}
          findError={({cycle, customDaysText}) =>
            cycle === 'custom' &&
            parseCustomDays(customDaysText, format) === null
              ? `Enter a whole number from 1 to ${MAX_CUSTOM_DAYS}.`
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

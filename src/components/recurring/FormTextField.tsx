import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {RecurringFormValues} from '../../domain/recurring/recurringForm';
import {FormField} from '../ui/FormField';
import {TextInput, type TextInputProps} from '../ui/TextInput';

interface FormTextFieldProps extends TextInputProps {
  name: 'name' | 'amountText' | 'customDaysText';
  /** Returns the message to show, or undefined when the field is valid. */
  findError(values: RecurringFormValues): string | undefined;
}

export function FormTextField({
  name,
  findError,
  onChangeText,
  onBlur,
  ...inputProps
}: FormTextFieldProps): ReactElement {
  const {field, fieldState} = useController<RecurringFormValues, typeof name>({
    name,
    rules: {validate: (_text, values) => findError(values)},
  });
  return (
    <FormField label={inputProps.label} error={fieldState.error?.message}>
      <TextInput
        {...inputProps}
        ref={field.ref}
        value={field.value}
        hasError={fieldState.invalid}
        onChangeText={text => {
          onChangeText?.(text);
          field.onChange(text);
        }}
        onBlur={() => {
          onBlur?.();
          field.onBlur();
        }}
      />
    </FormField>
  );
}

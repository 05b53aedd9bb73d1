import type {ReactElement} from 'react';
import {Dialog} from './Dialog';
import {RadioList, type RadioListProps} from './RadioList';

interface RadioDialogProps<Value> extends RadioListProps<Value> {
  onClose(): void;
}

/** Closes as soon as a choice is made. label is its title. */
export function RadioDialog<Value extends string>({
  onChange,
  onClose,
  ...listProps
}: RadioDialogProps<Value>): ReactElement {
  return (
    <Dialog title={listProps.label} onDismiss={onClose}>
      <RadioList
        {...listProps}
        onChange={value => {
          onClose();
          onChange(value);
        }}
      />
    </Dialog>
  );
}

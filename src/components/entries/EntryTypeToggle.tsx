import type {ReactElement} from 'react';
import type {EntryType} from '../../domain/entries/entry';
import type {Choice} from '../ui/choice';
import {SegmentedControl} from '../ui/SegmentedControl';

const CHOICES: Choice<EntryType>[] = [
  {value: 'expense', label: 'Expense'},
  {value: 'extraIncome', label: 'Extra income'},
];

interface EntryTypeToggleProps {
  value: EntryType;
  onChange(value: EntryType): void;
}

export function EntryTypeToggle(props: EntryTypeToggleProps): ReactElement {
  return <SegmentedControl label="Entry type" choices={CHOICES} {...props} />;
}

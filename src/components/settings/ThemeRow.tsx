import {type ReactElement, useState} from 'react';
import type {ThemePreference} from '../../domain/settings';
import {ListRow} from '../ui/ListRow';
import {RadioDialog} from '../ui/RadioDialog';

const CHOICES = [
  {value: 'system', label: 'System', description: 'Follows your iPhone'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

interface ThemeRowProps {
  value: ThemePreference;
  onChange(value: ThemePreference): void;
}

export function ThemeRow({value, onChange}: ThemeRowProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="moon"
        title="Theme"
        value={CHOICES.find(choice => choice.value === value)?.label}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <RadioDialog
          label="Theme"
          choices={CHOICES}
          value={value}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

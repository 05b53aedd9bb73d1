import {type ReactElement, useState} from 'react';
import {Dialog} from '../ui/Dialog';
import {RadioList} from '../ui/RadioList';

const CHOICES = [
  {
    value: 'keep',
    label: 'Keep past days',
    description: 'Your calendar and reports stay as they are',
  },
  {
    value: 'remove',
    label: 'Remove it from past days too',
    description: 'This can’t be undone',
  },
] as const;

interface DeleteItemDialogProps {
  name: string;
  hasPastDays: boolean;
  onDelete(keepsPastDays: boolean): void;
  onDismiss(): void;
}

export function DeleteItemDialog({
  name,
  hasPastDays,
  onDelete,
  onDismiss,
}: DeleteItemDialogProps): ReactElement {
  const [choice, setChoice] = useState<'keep' | 'remove'>('keep');
  return (
    <Dialog
      title={`Delete ${name}?`}
      message="It stops counting from today."
      action={{
        label: 'Delete',
        variant: 'destructive',
        onPress: () => onDelete(hasPastDays && choice === 'keep'),
      }}
      onDismiss={onDismiss}>
      {hasPastDays && (
        <RadioList
          label="Past days"
          choices={CHOICES}
          value={choice}
          onChange={setChoice}
        />
      )}
    </Dialog>
  );
}

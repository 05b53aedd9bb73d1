import {type ReactElement, useState} from 'react';
import type {LocalDate} from '../../domain/dates/localDate';
import {DateButton} from '../dates/DateButton';
import {Dialog} from '../ui/Dialog';
import {FormField} from '../ui/FormField';
import {RadioList} from '../ui/RadioList';

const CHOICES = [
  {
    value: 'today',
    label: 'From today',
    description: 'Past days stay as they are',
  },
  {
    value: 'allDays',
    label: 'To all days',
    description: 'Past days are recalculated',
  },
  {
    value: 'chosenDate',
    label: 'From a chosen date',
    description: 'Earlier days stay as they are',
  },
] as const;

type Scope = (typeof CHOICES)[number]['value'];

interface EffectiveDateDialogProps {
  today: LocalDate;
  startDate: LocalDate;
  onConfirm(effectiveDate: LocalDate): void;
  onDismiss(): void;
}

export function EffectiveDateDialog({
  today,
  startDate,
  onConfirm,
  onDismiss,
}: EffectiveDateDialogProps): ReactElement {
  const [scope, setScope] = useState<Scope>('today');
  const [chosenDate, setChosenDate] = useState(today);
  const effectiveDates = {today, chosenDate, allDays: startDate};
  return (
    <Dialog
      title="When does this apply?"
      action={{label: 'Apply', onPress: () => onConfirm(effectiveDates[scope])}}
      onDismiss={onDismiss}>
      <RadioList
        label="Apply the change"
        choices={CHOICES}
        value={scope}
        onChange={setScope}
      />
      {scope === 'chosenDate' && (
        <FormField label="Apply from">
          <DateButton
            label="Apply from"
            value={chosenDate}
            today={today}
            onChange={setChosenDate}
          />
        </FormField>
      )}
    </Dialog>
  );
}

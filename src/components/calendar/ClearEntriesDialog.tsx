import type {ReactElement} from 'react';
import {describeSelectedDates} from '../../domain/calendar/describeDays';
import type {LocalDate} from '../../domain/dates/localDate';
import {formatEntryCount} from '../../domain/formatCount';
import {Dialog} from '../ui/Dialog';
import {Notice} from '../ui/Notice';
import type {DaySelection} from './daySelection';

interface ClearEntriesDialogProps {
  selection: DaySelection;
  today: LocalDate;
}

export function ClearEntriesDialog({
  selection,
  today,
}: ClearEntriesDialogProps): ReactElement {
  const label = `Clear ${formatEntryCount(selection.entryCount)}`;
  return (
    <Dialog
      title={`${label}?`}
      message={`This removes every entry on ${describeSelectedDates(selection.dates, today)}. Your income sources and fixed costs stay as they are.`}
      action={{
        label,
        variant: 'destructive',
        isBusy: selection.isClearing,
        onPress: selection.onConfirmClear,
      }}
      dismissLabel="Keep entries"
      onDismiss={selection.onDismissConfirmation}>
      {selection.hasClearFailed && (
        <Notice
          tone="negative"
          message="Couldn’t clear the entries. Check that your iPhone has free storage, then try again."
        />
      )}
    </Dialog>
  );
}

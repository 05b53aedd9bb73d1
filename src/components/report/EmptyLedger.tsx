import type {ReactElement} from 'react';
import {StateMessage} from '../ui/StateMessage';
import type {ReportActions} from './reportActions';

export type EmptyLedgerActions = Pick<
  ReportActions,
  'onOpenIncome' | 'onAddEntry'
>;

/** Replaces a report until tracking has started. */
export function EmptyLedger({
  actions,
}: {
  actions: EmptyLedgerActions;
}): ReactElement {
  return (
    <StateMessage
      icon="bar-chart-2"
      title="Nothing to report yet"
      message="Add your income or an expense, and the charts fill in from there."
      action={{label: 'Add income', onPress: actions.onOpenIncome}}
      secondaryAction={{label: 'Add an expense', onPress: actions.onAddEntry}}
    />
  );
}

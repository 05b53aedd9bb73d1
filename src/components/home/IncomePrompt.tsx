import type {ReactElement} from 'react';
import type {IncomeSource} from '../../domain/recurring/incomeSource';
import {isItemListed} from '../../domain/recurring/recurringItem';
import {StateMessage} from '../ui/StateMessage';
import type {HomeActions} from './homeActions';

interface IncomePromptProps {
  sources: readonly IncomeSource[];
  actions: HomeActions;
}

/** Shown while no income source is active. */
export function IncomePrompt({
  sources,
  actions,
}: IncomePromptProps): ReactElement {
  if (sources.some(isItemListed)) {
    return (
      <StateMessage
        icon="pause"
        title="Your income is paused"
        message="Resume a source and the bar fills again."
        action={{label: 'Open income sources', onPress: actions.onOpenIncome}}
      />
    );
  }
  return (
    <StateMessage
      icon="trending-up"
      title="Watch your pay add up"
      message="Add what you earn and the bar fills through the day."
      action={{label: 'Add income', onPress: actions.onAddIncome}}
    />
  );
}

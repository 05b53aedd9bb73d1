import type {ReactElement} from 'react';
import {canActivateSource} from '../../domain/membership/tiers';
import {isItemActive} from '../../domain/recurring/recurringItem';
import type {RootScreenProps} from '../../navigation/routes';
import {IncomeSourcesScreen} from '../../screens/recurring/IncomeSourcesScreen';
import {useTier} from '../../store/hooks';
import {
  useGetIncomeSourcesQuery,
  usePurgeIncomeSourceMutation,
  useSaveIncomeSourceMutation,
} from '../../store/recurringItemsApi';
import {useRecurringItemActions} from './useRecurringItemActions';

export function IncomeSourcesContainer({
  navigation,
}: RootScreenProps<'IncomeSources'>): ReactElement {
  const tier = useTier();
  const sources = useGetIncomeSourcesQuery();
  const [saveSource] = useSaveIncomeSourceMutation();
  const [purgeSource] = usePurgeIncomeSourceMutation();
  const actions = useRecurringItemActions(saveSource, purgeSource);

  function runWithinSourceLimit(action: () => void): void {
    const activeSourceCount = sources.data?.filter(isItemActive).length ?? 0;
    if (canActivateSource(tier, activeSourceCount)) {
      action();
    } else {
      navigation.navigate('Membership', {feature: 'unlimitedIncomeSources'});
    }
  }

  return (
    <IncomeSourcesScreen
      {...actions}
      items={sources}
      onAdd={() =>
        runWithinSourceLimit(() => navigation.navigate('IncomeForm'))
      }
      onResume={source => runWithinSourceLimit(() => actions.onResume(source))}
      onEdit={source => navigation.navigate('IncomeForm', {source})}
      onBack={navigation.goBack}
    />
  );
}

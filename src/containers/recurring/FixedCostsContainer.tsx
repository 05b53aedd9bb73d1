import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {FixedCostsScreen} from '../../screens/recurring/FixedCostsScreen';
import {useCategories} from '../../store/hooks';
import {
  useGetFixedCostsQuery,
  usePurgeFixedCostMutation,
  useSaveFixedCostMutation,
} from '../../store/recurringItemsApi';
import {useRecurringItemActions} from './useRecurringItemActions';

export function FixedCostsContainer({
  navigation,
}: RootScreenProps<'FixedCosts'>): ReactElement {
  const fixedCosts = useGetFixedCostsQuery();
  const categories = useCategories();
  const [saveFixedCost] = useSaveFixedCostMutation();
  const [purgeFixedCost] = usePurgeFixedCostMutation();
  const actions = useRecurringItemActions(saveFixedCost, purgeFixedCost);
  return (
    <FixedCostsScreen
      {...actions}
      items={fixedCosts}
      categories={categories}
      onAdd={() => navigation.navigate('FixedCostForm')}
      onEdit={fixedCost => navigation.navigate('FixedCostForm', {fixedCost})}
      onBack={navigation.goBack}
    />
  );
}

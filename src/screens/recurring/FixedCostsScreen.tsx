import type {ReactElement} from 'react';
import {CategoryIcon} from '../../components/categories/CategoryIcon';
import {AverageRateCard} from '../../components/recurring/AverageRateCard';
import {
  RecurringItemList,
  type RecurringListProps,
} from '../../components/recurring/RecurringItemList';
import {Button} from '../../components/ui/Button';
import {Screen} from '../../components/ui/Screen';
import {useAmountFormat} from '../../contexts/FormatContext';
import {getDayRange} from '../../domain/dates/localDate';
import {type Category, findCategory} from '../../domain/entries/category';
import {formatAmount} from '../../domain/money/formatAmount';
import {calculateDailyAmount} from '../../domain/recurring/cycle';
import {
  calculateFixedCostShare,
  type FixedCost,
} from '../../domain/recurring/fixedCost';
import {getCurrentTerms} from '../../domain/recurring/periods';
import {sumBy} from '../../domain/sumBy';

interface FixedCostsScreenProps extends RecurringListProps<FixedCost> {
  categories: readonly Category[];
  onBack(): void;
}

export function FixedCostsScreen({
  categories,
  onBack,
  ...listProps
}: FixedCostsScreenProps): ReactElement {
  const format = useAmountFormat();
  const {items, today, onAdd} = listProps;
  const addAction = {
    label: 'Add a fixed cost',
    icon: 'plus',
    onPress: onAdd,
  } as const;
  const dailyMinor = sumBy(items.data ?? [], fixedCost =>
    calculateFixedCostShare(fixedCost, getDayRange(today)),
  );
  return (
    <Screen
      title="Fixed costs"
      onBack={onBack}
      footer={Boolean(items.data?.length) && <Button {...addAction} />}
      headerContent={items.data && <AverageRateCard dailyMinor={dailyMinor} />}>
      <RecurringItemList
        {...listProps}
        addAction={addAction}
        emptyState={{
          icon: 'repeat',
          title: 'Spread out the big bills',
          message:
            'Add rent or a subscription once. No need to enter each payment.',
        }}
        renderIcon={({categoryId}) => {
          const category = findCategory(categories, categoryId);
          return category && <CategoryIcon category={category} size={44} />;
        }}
        describeItem={({periods}) =>
          `${formatAmount(calculateDailyAmount(getCurrentTerms(periods, today)), format)} a day`
        }
      />
    </Screen>
  );
}

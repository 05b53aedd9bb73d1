import type {ReactElement} from 'react';
import {CategoryIcon} from '../../components/categories/CategoryIcon';
import {AverageRateCard} from '../../components/recurring/AverageRateCard';
import {
  RecurringItemList,
  type RecurringListProps,
} from '../../components/recurring/RecurringItemList';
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
  const {items, today} = listProps;
  const dailyMinor = sumBy(items.data ?? [], fixedCost =>
    calculateFixedCostShare(fixedCost, getDayRange(today)),
  );
  return (
    <Screen
      title="Fixed costs"
      onBack={onBack}
      headerContent={items.data && <AverageRateCard dailyMinor={dailyMinor} />}>
      <RecurringItemList
        {...listProps}
        addLabel="Add a fixed cost"
        emptyState={{
          icon: 'repeat',
          title: 'Spread out the big bills',
          message:
            'Add rent or a subscription once. Each day carries its share, so you don’t enter the payments.',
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

import type {ReactElement} from 'react';
import {AverageRateCard} from '../../components/recurring/AverageRateCard';
import {
  RecurringItemList,
  type RecurringListProps,
} from '../../components/recurring/RecurringItemList';
import {Button} from '../../components/ui/Button';
import {IconCircle} from '../../components/ui/IconCircle';
import {Screen} from '../../components/ui/Screen';
import {useRegion} from '../../contexts/FormatContext';
import {listPeriodsOn} from '../../domain/balance/earningWindows';
import {describeWorkSchedule} from '../../domain/recurring/describeTerms';
import {
  calculateAverageDailyAmount,
  type IncomeSource,
} from '../../domain/recurring/incomeSource';
import {getCurrentTerms} from '../../domain/recurring/periods';
import {isItemActive} from '../../domain/recurring/recurringItem';
import {sumBy} from '../../domain/sumBy';

interface IncomeSourcesScreenProps extends RecurringListProps<IncomeSource> {
  onBack(): void;
}

export function IncomeSourcesScreen({
  onBack,
  ...listProps
}: IncomeSourcesScreenProps): ReactElement {
  const region = useRegion();
  const {items, today, onAdd} = listProps;
  const addAction = {
    label: 'Add income',
    icon: 'plus',
    onPress: onAdd,
  } as const;
  const dailyMinor = sumBy(
    listPeriodsOn(items.data ?? [], today),
    calculateAverageDailyAmount,
  );
  return (
    <Screen
      title="Income sources"
      onBack={onBack}
      footer={Boolean(items.data?.length) && <Button {...addAction} />}
      headerContent={items.data && <AverageRateCard dailyMinor={dailyMinor} />}>
      <RecurringItemList
        {...listProps}
        addAction={addAction}
        emptyState={{
          icon: 'briefcase',
          title: 'No income yet',
          message: 'Add your pay and Greenby counts it up through the day.',
        }}
        renderIcon={source => (
          <IconCircle
            icon="briefcase"
            tone={isItemActive(source) ? 'accent' : 'neutral'}
            size={44}
          />
        )}
        describeItem={source =>
          describeWorkSchedule(getCurrentTerms(source.periods, today), region)
        }
      />
    </Screen>
  );
}

import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useAmountFormat} from '../../contexts/FormatContext';
import type {CycleTerms} from '../../domain/recurring/cycle';
import {
  type FixedCostFormValues,
  getDefaultCategoryId,
} from '../../domain/recurring/fixedCostForm';
import {
  createRecurringFormValues,
  parseCycleTerms,
} from '../../domain/recurring/recurringForm';
import type {RootScreenProps} from '../../navigation/routes';
import {FixedCostFormScreen} from '../../screens/recurring/FixedCostFormScreen';
import {useCategories, useToday} from '../../store/hooks';
import {useSaveFixedCostMutation} from '../../store/recurringItemsApi';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {useRecurringForm} from './useRecurringForm';

export function FixedCostFormContainer({
  navigation,
  route,
}: RootScreenProps<'FixedCostForm'>): ReactElement {
  const fixedCost = route.params?.fixedCost;
  const today = useToday();
  const format = useAmountFormat();
  const categories = useCategories();
  const [saveFixedCost] = useSaveFixedCostMutation();
  const {form, terms, submission, questionDialog} = useRecurringForm<
    FixedCostFormValues,
    CycleTerms
  >({
    item: fixedCost,
    defaultValues: {
      ...createRecurringFormValues(fixedCost, today, format),
      categoryId: fixedCost?.categoryId ?? getDefaultCategoryId(categories),
    },
    parseTerms: parseCycleTerms,
    async saveItem(item, {categoryId}) {
      await saveFixedCost({...item, categoryId}).unwrap();
      closeScreen();
    },
  });
  const {discardDialog, closeScreen} = useDiscardGuard(form.formState.isDirty);

  return (
    <FormProvider {...form}>
      <FixedCostFormScreen
        isNew={!fixedCost}
        terms={terms}
        categories={categories}
        today={today}
        submission={submission}
        onBack={navigation.goBack}
      />
      {questionDialog}
      {discardDialog}
    </FormProvider>
  );
}

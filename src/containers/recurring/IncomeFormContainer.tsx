import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useAmountFormat} from '../../contexts/FormatContext';
import {
  createIncomeFormValues,
  parseIncomeTerms,
} from '../../domain/recurring/incomeForm';
import type {RootScreenProps} from '../../navigation/routes';
import {IncomeFormScreen} from '../../screens/recurring/IncomeFormScreen';
import {useToday} from '../../store/hooks';
import {useSaveIncomeSourceMutation} from '../../store/recurringItemsApi';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {useRecurringForm} from './useRecurringForm';

export function IncomeFormContainer({
  navigation,
  route,
}: RootScreenProps<'IncomeForm'>): ReactElement {
  const source = route.params?.source;
  const today = useToday();
  const format = useAmountFormat();
  const [saveSource] = useSaveIncomeSourceMutation();
  const {form, terms, submission, questionDialog} = useRecurringForm({
    item: source,
    defaultValues: createIncomeFormValues(source, today, format),
    parseTerms: parseIncomeTerms,
    async saveItem(item) {
      await saveSource(item).unwrap();
      closeScreen();
    },
  });
  const {discardDialog, closeScreen} = useDiscardGuard(form.formState.isDirty);

  return (
    <FormProvider {...form}>
      <IncomeFormScreen
        isNew={!source}
        terms={terms}
        today={today}
        submission={submission}
        onBack={navigation.goBack}
      />
      {questionDialog}
      {discardDialog}
    </FormProvider>
  );
}

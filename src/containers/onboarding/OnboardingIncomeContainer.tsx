import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useAmountFormat} from '../../contexts/FormatContext';
import {
  createIncomeFormValues,
  parseIncomeTerms,
} from '../../domain/recurring/incomeForm';
import type {RootScreenProps} from '../../navigation/routes';
import {OnboardingIncomeScreen} from '../../screens/onboarding/OnboardingIncomeScreen';
import {useToday} from '../../store/hooks';
import {useCompleteOnboardingMutation} from '../../store/settingsApi';
import {useRecurringForm} from '../recurring/useRecurringForm';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {useFailureToast} from '../common/useFailureToast';

export function OnboardingIncomeContainer({
  navigation,
}: RootScreenProps<'OnboardingIncome'>): ReactElement {
  const today = useToday();
  const format = useAmountFormat();
  const [completeOnboarding] = useCompleteOnboardingMutation();
  const reportFailure = useFailureToast();
  const {form, terms, submission} = useRecurringForm({
    item: undefined,
    defaultValues: {
      ...createIncomeFormValues(undefined, today, format),
      name: 'Salary',
    },
    parseTerms: parseIncomeTerms,
    saveItem: source => completeOnboarding(source).unwrap(),
  });
  const {discardDialog} = useDiscardGuard(form.formState.isDirty);

  return (
    <FormProvider {...form}>
      <OnboardingIncomeScreen
        terms={terms}
        today={today}
        submission={submission}
        onSkip={() => reportFailure(completeOnboarding(null))}
        onBack={navigation.goBack}
      />
      {discardDialog}
    </FormProvider>
  );
}

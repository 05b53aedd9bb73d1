import {type ReactNode, useState} from 'react';
import {type DefaultValues, useForm, type UseFormReturn} from 'react-hook-form';
import {EffectiveDateDialog} from '../../components/recurring/EffectiveDateDialog';
import type {FormSubmission} from '../../components/ui/FormFooter';
import {Dialog} from '../../components/ui/Dialog';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {createId} from '../../domain/createId';
import {formatDate} from '../../domain/dates/formatDate';
import {getEarlierDate, type LocalDate} from '../../domain/dates/localDate';
import type {AmountFormat} from '../../domain/money/amountFormat';
import type {CycleTerms} from '../../domain/recurring/cycle';
import {
  applyPeriodEdit,
  needsEffectiveDate,
} from '../../domain/recurring/periodEdit';
import {hasDaysBefore} from '../../domain/recurring/periods';
import type {RecurringFormValues} from '../../domain/recurring/recurringForm';
import type {RecurringItem} from '../../domain/recurring/recurringItem';
import {useSubmit} from '../../hooks/useSubmit';
import {useToday} from '../../store/hooks';

interface RecurringFormOptions<Values, Terms extends CycleTerms> {
  /** The item being edited, or undefined for a new one. */
  item: RecurringItem<Terms> | undefined;
  defaultValues: DefaultValues<Values>;
  parseTerms(values: Values, format: AmountFormat): Terms | null;
  /** Rejects if the item could not be stored. */
  saveItem(item: RecurringItem<Terms>, values: Values): Promise<void>;
}

interface RecurringForm<Values extends RecurringFormValues, Terms> {
  form: UseFormReturn<Values>;
  /** The terms as typed so far, or null while they are invalid. */
  terms: Terms | null;
  submission: FormSubmission;
  /** The question that a save is waiting on, if any. */
  questionDialog: ReactNode;
}

/** Validates the form, and asks before a save changes any past day. */
export function useRecurringForm<
  Values extends RecurringFormValues,
  Terms extends CycleTerms,
>({
  item,
  defaultValues,
  parseTerms,
  saveItem,
}: RecurringFormOptions<Values, Terms>): RecurringForm<Values, Terms> {
  const today = useToday();
  const {clock} = useServices();
  const form = useForm<Values>({defaultValues});
  const {submitOnce, hasFailed} = useSubmit();
  const [question, setQuestion] = useState<
    'startDate' | 'effectiveDate' | null
  >(null);

  const values = form.watch();
  const terms = parseTerms(values, useAmountFormat());
  const {startDate} = values;
  const periods = item?.periods ?? [];
  const dropsPastDays = hasDaysBefore(
    periods,
    getEarlierDate(startDate, today),
  );

  function saveFrom(effectiveDate: LocalDate): void {
    setQuestion(null);
    if (terms) {
      const savedItem = {
        id: item?.id ?? createId(),
        name: values.name.trim(),
        createdAt: item?.createdAt ?? clock.getNowMs(),
        deletedAt: null,
        periods: applyPeriodEdit(
          periods,
          {terms, startDate, effectiveDate},
          today,
        ),
      };
      submitOnce(() => saveItem(savedItem, values));
    }
  }

  function confirmEffectiveDate(): void {
    if (terms && needsEffectiveDate(periods, {terms, startDate}, today)) {
      setQuestion('effectiveDate');
    } else {
      saveFrom(startDate);
    }
  }

  function confirmStartDate(): void {
    if (dropsPastDays) {
      setQuestion('startDate');
    } else {
      confirmEffectiveDate();
    }
  }

  const dialogs = {
    startDate: (
      <Dialog
        title="Remove the earlier days?"
        message={`${values.name.trim()} will no longer count before ${formatDate(startDate, 'dayMonthYear')}. Your calendar and reports will change.`}
        action={{
          label: 'Remove earlier days',
          variant: 'destructive',
          onPress: confirmEffectiveDate,
        }}
        onDismiss={() => setQuestion(null)}
      />
    ),
    effectiveDate: (
      <EffectiveDateDialog
        today={today}
        startDate={startDate}
        onConfirm={saveFrom}
        onDismiss={() => setQuestion(null)}
      />
    ),
  };

  return {
    form,
    terms,
    submission: {hasFailed, onSave: form.handleSubmit(confirmStartDate)},
    questionDialog: question && dialogs[question],
  };
}

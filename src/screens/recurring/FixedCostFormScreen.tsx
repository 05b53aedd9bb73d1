import type {ReactElement} from 'react';
import {AverageRateCard} from '../../components/recurring/AverageRateCard';
import {CategoryField} from '../../components/recurring/CategoryField';
import {FormFooter, type FormSubmission} from '../../components/ui/FormFooter';
import {StartDateField} from '../../components/recurring/StartDateField';
import {TermsFields} from '../../components/recurring/TermsFields';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import type {LocalDate} from '../../domain/dates/localDate';
import type {Category} from '../../domain/entries/category';
import {
  calculateDailyAmount,
  type CycleTerms,
} from '../../domain/recurring/cycle';

interface FixedCostFormScreenProps {
  isNew: boolean;
  terms: CycleTerms | null;
  categories: readonly Category[];
  today: LocalDate;
  submission: FormSubmission;
  onBack(): void;
}

export function FixedCostFormScreen({
  isNew,
  terms,
  categories,
  today,
  submission,
  onBack,
}: FixedCostFormScreenProps): ReactElement {
  return (
    <Screen
      title={isNew ? 'New fixed cost' : 'Edit fixed cost'}
      onBack={onBack}
      headerContent={
        <AverageRateCard dailyMinor={terms ? calculateDailyAmount(terms) : 0} />
      }
      footer={<FormFooter saveLabel="Save" submission={submission} />}>
      <ScrollBody avoidsKeyboard>
        <TermsFields
          namePlaceholder="Rent, insurance, streaming…"
          amountLabel="Amount"
          cycleLabel="How often do you pay?"
        />
        <CategoryField categories={categories} />
        <StartDateField today={today} />
      </ScrollBody>
    </Screen>
  );
}

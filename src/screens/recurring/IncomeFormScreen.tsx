import type {ReactElement} from 'react';
import {FormFooter, type FormSubmission} from '../../components/ui/FormFooter';
import {IncomeFields} from '../../components/recurring/IncomeFields';
import {IncomeRateCard} from '../../components/recurring/IncomeRateCard';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import type {LocalDate} from '../../domain/dates/localDate';
import type {IncomeTerms} from '../../domain/recurring/incomeSource';

interface IncomeFormScreenProps {
  isNew: boolean;
  terms: IncomeTerms | null;
  today: LocalDate;
  submission: FormSubmission;
  onBack(): void;
}

export function IncomeFormScreen({
  isNew,
  terms,
  today,
  submission,
  onBack,
}: IncomeFormScreenProps): ReactElement {
  return (
    <Screen
      title={isNew ? 'New income' : 'Edit income'}
      onBack={onBack}
      headerContent={<IncomeRateCard terms={terms} />}
      footer={<FormFooter saveLabel="Save" submission={submission} />}>
      <ScrollBody avoidsKeyboard>
        <IncomeFields today={today} />
      </ScrollBody>
    </Screen>
  );
}

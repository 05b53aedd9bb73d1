import type {ReactElement} from 'react';
import type {LocalDate} from '../../domain/dates/localDate';
import {StartDateField} from './StartDateField';
import {TermsFields} from './TermsFields';
import {WindowField} from './WindowField';
import {WorkDaysField} from './WorkDaysField';

export function IncomeFields({today}: {today: LocalDate}): ReactElement {
  return (
    <>
      <TermsFields
        namePlaceholder="Salary, freelance, pension…"
        amountLabel="Take-home amount"
        cycleLabel="How often are you paid?"
      />
      <WindowField />
      <WorkDaysField />
      <StartDateField today={today} />
    </>
  );
}

import assert from 'node:assert';
import {createId} from '../../../src/domain/createId';
import {
  createIncomeFormValues,
  type IncomeFormValues,
  parseIncomeTerms,
} from '../../../src/domain/recurring/incomeForm';
import type {IncomeSource} from '../../../src/domain/recurring/incomeSource';
import {
  applyPeriodEdit,
  needsEffectiveDate,
} from '../../../src/domain/recurring/periodEdit';
import {parseCycleTerms} from '../../../src/domain/recurring/recurringForm';
import type {ItemKind, ReferenceTerms} from '../reference/item';
import {
  formatTypedAmount,
  getAmountFormat,
  type HeadlessApp,
} from './headlessApp';
import {getListedItem, saveItem} from './itemActions';

/** An absent field stays untouched. */
interface FormInput extends Partial<ReferenceTerms> {
  startDate?: string;
  /** The answer if the form asks when the change applies. Absent is all days. */
  effectiveDate?: string;
}

function convertToFormValues({
  amountMills,
  cycle,
  workHours,
  workDays,
  startDate,
}: FormInput): Partial<IncomeFormValues> {
  return {
    ...(amountMills && {
      amountText: formatTypedAmount(amountMills),
      storedAmountMinor: null,
    }),
    ...(typeof cycle === 'string' && {cycle}),
    ...(typeof cycle === 'number' && {
      cycle: 'custom',
      customDaysText: String(cycle),
    }),
    ...(workHours === null && {window: 'allDay24h'}),
    ...(workHours && {
      window: 'workHours',
      workStart: workHours[0],
      workEnd: workHours[1],
    }),
    ...(workDays && {workDays}),
    ...(startDate && {startDate}),
  };
}

/** Saves as useRecurringForm does, and returns the id. Without id it adds an item. */
export async function submitItemForm(
  app: HeadlessApp,
  {kind, id}: {kind: ItemKind; id?: string},
  input: FormInput,
) {
  const {today} = app.store.getState().session;
  const format = getAmountFormat(app);
  const item = id ? await getListedItem(app, {kind, id}) : undefined;
  // The fixed cost form's fields are a subset of the income form's.
  const values = {
    ...createIncomeFormValues(item as IncomeSource | undefined, today, format),
    ...convertToFormValues(input),
  };
  const parseTerms =
    kind === 'incomeSource' ? parseIncomeTerms : parseCycleTerms;
  const terms = parseTerms(values, format);
  assert(terms, `Invalid form values: ${JSON.stringify(values)}`);

  const {startDate} = values;
  const {effectiveDate = startDate} = input;
  const periods = item?.periods ?? [];
  const isDateAsked = needsEffectiveDate(periods, {terms, startDate}, today);
  const savedItem = {
    id: id ?? createId(),
    name: kind,
    createdAt: item?.createdAt ?? app.services.clock.getNowMs(),
    deletedAt: null,
    periods: applyPeriodEdit(
      periods,
      {
        terms,
        startDate,
        effectiveDate: isDateAsked ? effectiveDate : startDate,
      },
      today,
    ),
  };
  await saveItem(app, kind, savedItem);
  return savedItem.id;
}

import type {IncomeTerms} from './incomeSource';

const TERM_GROUPS = ['pay', 'window', 'workDays'] as const;

/** The fields of a group have meaning only together, so they change together. */
type TermGroup = (typeof TERM_GROUPS)[number];

const GROUP_BY_FIELD: Record<string, TermGroup> = {
  amountMinor: 'pay',
  cycle: 'pay',
  customDays: 'pay',
  window: 'window',
  workStart: 'window',
  workEnd: 'window',
  workDays: 'workDays',
} satisfies Record<keyof IncomeTerms, TermGroup>;

export function pickGroup<Terms extends object>(
  terms: Terms,
  group: TermGroup,
): Partial<Terms> {
  const entries = Object.entries(terms).filter(
    ([field]) => GROUP_BY_FIELD[field] === group,
  );
  return Object.fromEntries(entries) as Partial<Terms>;
}

export function listChangedGroups<Terms extends object>(
  oldTerms: Terms,
  newTerms: Terms,
): TermGroup[] {
  // String() makes workDays comparable by value.
  const changedFields = (
    Object.keys(newTerms) as (keyof Terms & string)[]
  ).filter(field => String(oldTerms[field]) !== String(newTerms[field]));
  return TERM_GROUPS.filter(group =>
    changedFields.some(field => GROUP_BY_FIELD[field] === group),
  );
}

import {DATES} from './calendar';

export type ItemKind = 'incomeSource' | 'fixedCost';

export interface ReferenceTerms {
  amountMills: number;
  /** A number is the day count of a custom cycle. */
  cycle: 'monthly' | 'biweekly' | 'weekly' | 'daily' | 'yearly' | number;
  /** Null is all day. */
  workHours: readonly [start: string, end: string] | null;
  workDays: number[];
}

/** An income source or a fixed cost, with one element of days for each of DATES. */
export interface ReferenceItem {
  id: string;
  kind: ItemKind;
  isDeleted: boolean;
  /** The "Count from" day. */
  startIndex: number;
  days: {terms: ReferenceTerms; isCounted: boolean}[];
}

export function createItem(
  id: string,
  kind: ItemKind,
  terms: ReferenceTerms,
  startIndex: number,
): ReferenceItem {
  const days = DATES.map((_, index) => ({
    terms,
    isCounted: index >= startIndex,
  }));
  return {id, kind, isDeleted: false, startIndex, days};
}

/** The last day holds the latest terms, and is counted unless item is paused. */
export function getLastDay(item: ReferenceItem) {
  return item.days[DATES.length - 1];
}

/** Returns Infinity when no day is counted. */
export function findFirstCountedIndex({days}: Pick<ReferenceItem, 'days'>) {
  const index = days.findIndex(day => day.isCounted);
  return index === -1 ? Infinity : index;
}

/** Returns one change for each changed part. An amount and its cycle are one part. */
export function listChanges(
  previous: ReferenceTerms,
  {amountMills, cycle, workHours, workDays}: ReferenceTerms,
) {
  return [{amountMills, cycle}, {workHours}, {workDays}].filter(change =>
    Object.keys(change).some(key => `${change[key]}` !== `${previous[key]}`),
  );
}

/** Returns the first day after fromIndex on which a field of change differs, or Infinity. */
export function findScheduledIndex(
  {days}: ReferenceItem,
  change: Partial<ReferenceTerms>,
  fromIndex: number,
) {
  const scheduledIndex = days.findIndex(
    ({terms}, index) =>
      index > fromIndex &&
      Object.keys(change).some(
        key => `${terms[key]}` !== `${days[fromIndex].terms[key]}`,
      ),
  );
  return scheduledIndex === -1 ? Infinity : scheduledIndex;
}

export function changeTerms(
  item: ReferenceItem,
  change: Partial<ReferenceTerms>,
  effectiveIndex: number,
  stopIndex: number,
): ReferenceItem {
  const days = item.days.map((day, index) =>
    index >= effectiveIndex && index < stopIndex
      ? {...day, terms: {...day.terms, ...change}}
      : day,
  );
  return {...item, days};
}

export function moveStart(
  item: ReferenceItem,
  startIndex: number,
): ReferenceItem {
  const addedDay = {terms: item.days[item.startIndex].terms, isCounted: true};
  const days = item.days.map((day, index) => {
    if (index < startIndex) {
      return {...day, isCounted: false};
    }
    return index < item.startIndex ? addedDay : day;
  });
  return {...item, startIndex, days};
}

export function pauseItem(
  item: ReferenceItem,
  todayIndex: number,
): ReferenceItem {
  const days = item.days.map((day, index) =>
    index >= todayIndex ? {...day, isCounted: false} : day,
  );
  return {...item, days};
}

export function resumeItem(
  item: ReferenceItem,
  todayIndex: number,
): ReferenceItem {
  const firstIndex = Math.max(todayIndex, item.startIndex);
  const days = item.days.map((day, index) =>
    index >= firstIndex ? {...day, isCounted: true} : day,
  );
  return {...item, days, startIndex: findFirstCountedIndex({days})};
}

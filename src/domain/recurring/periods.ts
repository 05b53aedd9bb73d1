import {
  addDays,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../dates/localDate';

export interface PeriodDates {
  startDate: LocalDate;
  /** Exclusive. Null while open-ended; equal to startDate when empty. */
  endDate: LocalDate | null;
}

/** Terms in force between two dates. A list is in date order, without overlap. */
export type Period<Terms> = Terms & PeriodDates;

function hasEndedBy(period: PeriodDates, date: LocalDate): boolean {
  return period.endDate !== null && period.endDate <= date;
}

export function isPeriodEmpty(period: PeriodDates): boolean {
  return period.startDate === period.endDate;
}

export function findPeriodOn<Terms>(
  periods: readonly Period<Terms>[],
  date: LocalDate,
): Period<Terms> | undefined {
  return periods.find(
    period => period.startDate <= date && !hasEndedBy(period, date),
  );
}

/** Returns the terms of the latest period that has started, or else of the first. */
export function getCurrentTerms<Terms>(
  periods: readonly Period<Terms>[],
  today: LocalDate,
): Terms {
  const period =
    periods.filter(({startDate}) => startDate <= today).at(-1) ?? periods[0];
  if (!period) {
    throw new RangeError('periods must not be empty');
  }
  return period;
}

export function getStartDate(periods: readonly PeriodDates[]): LocalDate {
  return periods.map(period => period.startDate).reduce(getEarlierDate);
}

/** Returns the days of range that period covers. */
export function intersectPeriod(
  period: PeriodDates,
  range: DateRange,
): DateRange {
  const {startDate, endDate} = period;
  return {
    firstDate: getLaterDate(startDate, range.firstDate),
    lastDate:
      endDate !== null && endDate <= range.lastDate
        ? addDays(endDate, -1)
        : range.lastDate,
  };
}

/** Returns the periods that cover at least one day of range. */
export function listPeriodsIn<Terms>(
  periods: readonly Period<Terms>[],
  range: DateRange,
): Period<Terms>[] {
  return periods.filter(period => {
    const firstDate = getLaterDate(period.startDate, range.firstDate);
    return firstDate <= range.lastDate && !hasEndedBy(period, firstDate);
  });
}

export function hasDaysBefore(
  periods: readonly PeriodDates[],
  date: LocalDate,
): boolean {
  return periods.some(
    period => period.startDate < date && !isPeriodEmpty(period),
  );
}

/**
 * Divides periods at date. When date falls in a pause, laterPeriods starts with
 * an empty period, which holds the terms that a resume would continue.
 */
function splitPeriods<Terms>(
  periods: readonly Period<Terms>[],
  date: LocalDate,
): {earlierPeriods: Period<Terms>[]; laterPeriods: Period<Terms>[]} {
  const startedPeriods = periods.filter(period => period.startDate < date);
  const laterPeriods = periods.slice(startedPeriods.length);
  const dividedPeriod = startedPeriods.at(-1);
  if (dividedPeriod && laterPeriods[0]?.startDate !== date) {
    const endDate = hasEndedBy(dividedPeriod, date)
      ? date
      : dividedPeriod.endDate;
    laterPeriods.unshift({...dividedPeriod, startDate: date, endDate});
  }
  return {earlierPeriods: pausePeriods(startedPeriods, date), laterPeriods};
}

/**
 * Applies changes from effectiveDate on, or only until the period that starts on
 * stopDate. Earlier days and pauses are unchanged.
 */
export function applyTerms<Terms>(
  periods: readonly Period<Terms>[],
  changes: Partial<NoInfer<Terms>>,
  effectiveDate: LocalDate,
  stopDate?: LocalDate,
): Period<Terms>[] {
  const {earlierPeriods, laterPeriods} = splitPeriods(periods, effectiveDate);
  return [
    ...earlierPeriods,
    ...laterPeriods.map(period =>
      stopDate !== undefined && period.startDate >= stopDate
        ? period
        : {...period, ...changes},
    ),
  ];
}

/** Extends the first period back to startDate, or drops the days before it. */
export function moveStartDate<Terms>(
  periods: readonly Period<Terms>[],
  startDate: LocalDate,
): Period<Terms>[] {
  const currentStartDate = getStartDate(periods);
  if (startDate <= currentStartDate) {
    return periods.map((period, index) =>
      index === 0 ? {...period, startDate} : period,
    );
  }
  return splitPeriods(periods, startDate).laterPeriods;
}

/** Stops accrual from today on. Periods that start later become empty. */
export function pausePeriods<Terms>(
  periods: readonly Period<Terms>[],
  today: LocalDate,
): Period<Terms>[] {
  return periods.map(period =>
    hasEndedBy(period, today)
      ? period
      : {...period, endDate: getLaterDate(today, period.startDate)},
  );
}

/** Continues the latest terms from today, and reopens periods that start later. */
export function resumePeriods<Terms>(
  periods: readonly Period<Terms>[],
  today: LocalDate,
): Period<Terms>[] {
  const {earlierPeriods, laterPeriods} = splitPeriods(periods, today);
  return [
    // Dropping the leading empty periods moves the start to the first counted day.
    ...earlierPeriods.filter(
      period =>
        !isPeriodEmpty(period) || hasDaysBefore(periods, period.startDate),
    ),
    ...laterPeriods.map((period, index) => ({
      ...period,
      endDate: laterPeriods[index + 1]?.startDate ?? null,
    })),
  ];
}

/** Drops the periods that start after today, and continues today's terms. */
export function cancelScheduledPeriods<Terms>(
  periods: readonly Period<Terms>[],
  today: LocalDate,
): Period<Terms>[] {
  return resumePeriods(
    periods.filter(period => period.startDate <= today),
    today,
  );
}

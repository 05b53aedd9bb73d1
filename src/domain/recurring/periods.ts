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

export function getLastPeriod<Terms>(
  periods: readonly Period<Terms>[],
): Period<Terms> {
  const lastPeriod = periods.at(-1);
  if (!lastPeriod) {
    throw new RangeError('periods must not be empty');
  }
  return lastPeriod;
}

/** Returns the terms in force today, or the latest ones if none are. */
export function getCurrentTerms<Terms>(
  periods: readonly Period<Terms>[],
  today: LocalDate,
): Terms {
  return findPeriodOn(periods, today) ?? getLastPeriod(periods);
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

export function hasDaysBefore(
  periods: readonly PeriodDates[],
  date: LocalDate,
): boolean {
  return periods.some(
    period => period.startDate < date && !isPeriodEmpty(period),
  );
}

/** Applies terms from effectiveDate on. Earlier days and pauses are unchanged. */
export function applyTerms<Terms>(
  periods: readonly Period<Terms>[],
  terms: Terms,
  effectiveDate: LocalDate,
): Period<Terms>[] {
  const lastPeriod = getLastPeriod(periods);
  if (
    lastPeriod.startDate < effectiveDate &&
    hasEndedBy(lastPeriod, effectiveDate)
  ) {
    // An empty period holds the terms of a paused item until it is resumed.
    return [
      ...periods,
      {...terms, startDate: effectiveDate, endDate: effectiveDate},
    ];
  }
  return periods.flatMap(period => {
    const {startDate, endDate} = period;
    if (startDate >= effectiveDate) {
      return [{...terms, startDate, endDate}];
    }
    if (hasEndedBy(period, effectiveDate)) {
      return [period];
    }
    return [
      {...period, endDate: effectiveDate},
      {...terms, startDate: effectiveDate, endDate},
    ];
  });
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
  const remainingPeriods = periods
    .filter(period => !hasEndedBy(period, startDate))
    .map(period => ({
      ...period,
      startDate: getLaterDate(period.startDate, startDate),
    }));
  return remainingPeriods.length > 0
    ? remainingPeriods
    : [{...getLastPeriod(periods), startDate, endDate: startDate}];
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
  const pausedPeriods = pausePeriods(periods, today);
  const started = pausedPeriods.filter(period => period.startDate <= today);
  const scheduled = pausedPeriods.filter(period => period.startDate > today);
  const continued = started
    .slice(-1)
    .map(period => ({...period, startDate: today}));
  const reopened = [...continued, ...scheduled];
  return [
    ...started.filter(period => !isPeriodEmpty(period)),
    ...reopened.map((period, index) => ({
      ...period,
      endDate: reopened[index + 1]?.startDate ?? null,
    })),
  ];
}

import {getMonthRange, getYearRange, type YearMonth} from '../dates/localDate';
import type {EntryFilter} from '../entries/entryFilter';

export type ExportScope = 'all' | 'year' | 'month';

/** Holds both year and month, so that switching scope keeps each choice. */
export interface ExportPeriod {
  scope: ExportScope;
  year: number;
  month: YearMonth;
}

export function getExportFilter({
  scope,
  year,
  month,
}: ExportPeriod): EntryFilter {
  switch (scope) {
    case 'all':
      return {};
    case 'year':
      return {range: getYearRange(year)};
    case 'month':
      return {range: getMonthRange(month)};
  }
}

export function getExportFileName(period: ExportPeriod): string {
  return `Greenby-${period.scope === 'all' ? 'all' : period[period.scope]}.csv`;
}

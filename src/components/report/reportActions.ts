import type {LocalDate, YearMonth} from '../../domain/dates/localDate';
import type {InsightsPeriod} from '../../domain/reports/insights';

export interface ReportActions {
  onOpenMonth(month: YearMonth): void;
  onOpenYear(year: number): void;
  onChangeInsightsPeriod(period: InsightsPeriod): void;
  onOpenDay(date: LocalDate): void;
  onOpenCategory(categoryId: string): void;
  onOpenTimeline(): void;
  onOpenIncome(): void;
  onAddEntry(): void;
}

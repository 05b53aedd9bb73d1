import {type ReactElement, useMemo} from 'react';
import {getYear} from '../../domain/dates/localDate';
import {createAnnualSummary} from '../../domain/reports/annualSummary';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {CategoryShareRow} from '../report/CategoryShareRow';
import {EmptyReport} from '../report/EmptyReport';
import type {ReportActions} from '../report/reportActions';
import {Card} from '../ui/Card';
import {BestMonthCard} from './BestMonthCard';
import {MonthlyBarsCard} from './MonthlyBarsCard';
import {YearBalanceCard} from './YearBalanceCard';
import {YearGridCard} from './YearGridCard';

interface AnnualSummaryContentProps {
  aggregate: LedgerAggregate;
  actions: ReportActions;
}

export function AnnualSummaryContent({
  aggregate,
  actions,
}: AnnualSummaryContentProps): ReactElement {
  const summary = useMemo(() => createAnnualSummary(aggregate), [aggregate]);
  if (summary.isEmpty) {
    return (
      <EmptyReport
        aggregate={aggregate}
        unit="year"
        actions={actions}
        onOpenDate={date => actions.onOpenYear(getYear(date))}
      />
    );
  }
  return (
    <>
      <YearBalanceCard summary={summary} />
      <YearGridCard summary={summary} onOpenMonth={actions.onOpenMonth} />
      {summary.bestMonth && (
        <BestMonthCard
          summary={summary.bestMonth}
          onOpenMonth={actions.onOpenMonth}
        />
      )}
      <MonthlyBarsCard summary={summary} onOpenMonth={actions.onOpenMonth} />
      {summary.topCategories.length > 0 && (
        <Card title="Top categories">
          {summary.topCategories.map(share => (
            <CategoryShareRow
              key={share.category.id}
              share={share}
              onOpenCategory={actions.onOpenCategory}
            />
          ))}
        </Card>
      )}
    </>
  );
}

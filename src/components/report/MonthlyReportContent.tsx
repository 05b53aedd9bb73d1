import {type ReactElement, useMemo} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {getYearMonth} from '../../domain/dates/localDate';
import {formatAmount} from '../../domain/money/formatAmount';
import {findLaterIncomeStartDate} from '../../domain/reports/incomeStart';
import {
  getTrackedRange,
  type LedgerAggregate,
} from '../../domain/reports/ledgerAggregate';
import {
  createMonthlyReport,
  describeEarnings,
} from '../../domain/reports/monthlyReport';
import {MixChart} from '../charts/MixChart';
import {Card} from '../ui/Card';
import {CardFootnote} from './CardFootnote';
import {EmptyReport} from './EmptyReport';
import {IncomeStartNotice} from './IncomeStartNotice';
import {MonthBalanceCard} from './MonthBalanceCard';
import type {ReportActions} from './reportActions';

interface MonthlyReportContentProps {
  aggregate: LedgerAggregate;
  actions: ReportActions;
}

export function MonthlyReportContent({
  aggregate,
  actions,
}: MonthlyReportContentProps): ReactElement {
  const format = useAmountFormat();
  const report = useMemo(() => createMonthlyReport(aggregate), [aggregate]);
  if (report.isEmpty) {
    return (
      <EmptyReport
        aggregate={aggregate}
        unit="month"
        actions={actions}
        onOpenDate={date => actions.onOpenMonth(getYearMonth(date))}
      />
    );
  }

  const earningsText = describeEarnings(report, format);
  const incomeStartDate = findLaterIncomeStartDate(
    aggregate.incomeSources,
    getTrackedRange(aggregate, aggregate.range).firstDate,
  );
  return (
    <>
      <MonthBalanceCard report={report} onOpenDay={actions.onOpenDay} />
      {incomeStartDate !== null && (
        <IncomeStartNotice
          startDate={incomeStartDate}
          onOpenIncome={actions.onOpenIncome}
        />
      )}
      <Card title="Spending">
        <MixChart
          slices={report.expenseMix}
          caption="spent"
          emptyMessage="Nothing spent this month"
        />
        {report.fixedCostMinor > 0 && (
          <CardFootnote
            icon="repeat"
            text={`Includes ${formatAmount(report.fixedCostMinor, format)} of fixed costs, spread by day.`}
          />
        )}
      </Card>
      <Card title="Income">
        <MixChart
          slices={report.incomeMix}
          caption="income"
          emptyMessage="No income this month"
        />
        {earningsText !== null && (
          <CardFootnote icon="info" text={earningsText} />
        )}
      </Card>
    </>
  );
}

import type {ReactElement} from 'react';
import {MonthPicker} from '../../components/dates/MonthPicker';
import {MonthlyReportContent} from '../../components/report/MonthlyReportContent';
import type {ReportActions} from '../../components/report/reportActions';
import {SegmentLayout} from '../../components/report/SegmentLayout';
import {
  getMonthRange,
  getYearMonth,
  type YearMonth,
} from '../../domain/dates/localDate';
import {useToday} from '../../store/hooks';
import {useLedgerAggregate} from '../common/useLedgerAggregate';

interface MonthlyReportContainerProps {
  month: YearMonth;
  actions: ReportActions;
}

export function MonthlyReportContainer({
  month,
  actions,
}: MonthlyReportContainerProps): ReactElement {
  const today = useToday();
  const aggregate = useLedgerAggregate(getMonthRange(month));
  return (
    <SegmentLayout
      aggregate={aggregate}
      picker={
        <MonthPicker
          month={month}
          lastMonth={getYearMonth(today)}
          onChange={actions.onOpenMonth}
        />
      }>
      {data => <MonthlyReportContent aggregate={data} actions={actions} />}
    </SegmentLayout>
  );
}

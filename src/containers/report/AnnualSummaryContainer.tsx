import type {ReactElement} from 'react';
import {AnnualSummaryContent} from '../../components/annualSummary/AnnualSummaryContent';
import {YearPicker} from '../../components/dates/YearPicker';
import type {ReportActions} from '../../components/report/reportActions';
import {SegmentLayout} from '../../components/report/SegmentLayout';
import {getYear, getYearRange} from '../../domain/dates/localDate';
import {useToday} from '../../store/hooks';
import {useLedgerAggregate} from '../common/useLedgerAggregate';

interface AnnualSummaryContainerProps {
  year: number;
  actions: ReportActions;
}

export function AnnualSummaryContainer({
  year,
  actions,
}: AnnualSummaryContainerProps): ReactElement {
  const today = useToday();
  const aggregate = useLedgerAggregate(getYearRange(year));
  return (
    <SegmentLayout
      aggregate={aggregate}
      picker={
        <YearPicker
          year={year}
          lastYear={getYear(today)}
          onChange={actions.onOpenYear}
        />
      }>
      {data => <AnnualSummaryContent aggregate={data} actions={actions} />}
    </SegmentLayout>
  );
}

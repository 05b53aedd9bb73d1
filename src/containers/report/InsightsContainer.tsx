import type {ReactElement} from 'react';
import {InsightsContent} from '../../components/insights/InsightsContent';
import {InsightsPeriodPicker} from '../../components/insights/InsightsPeriodPicker';
import type {ReportActions} from '../../components/report/reportActions';
import {SegmentLayout} from '../../components/report/SegmentLayout';
import {
  getInsightsRange,
  type InsightsPeriod,
} from '../../domain/reports/insights';
import {useToday} from '../../store/hooks';
import {useLedgerAggregate} from '../common/useLedgerAggregate';

interface InsightsContainerProps {
  period: InsightsPeriod;
  actions: ReportActions;
}

export function InsightsContainer({
  period,
  actions,
}: InsightsContainerProps): ReactElement {
  const aggregate = useLedgerAggregate(getInsightsRange(period, useToday()));
  return (
    <SegmentLayout
      aggregate={aggregate}
      picker={
        <InsightsPeriodPicker
          period={period}
          onChange={actions.onChangeInsightsPeriod}
        />
      }>
      {data => <InsightsContent aggregate={data} actions={actions} />}
    </SegmentLayout>
  );
}

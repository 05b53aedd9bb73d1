import {type ReactElement, useMemo} from 'react';
import {createInsights} from '../../domain/reports/insights';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {EmptyLedger} from '../report/EmptyLedger';
import type {ReportActions} from '../report/reportActions';
import {ListGroup} from '../ui/ListGroup';
import {ListRow} from '../ui/ListRow';
import {HourlyRateCard} from './HourlyRateCard';
import {IncomeSharesCard} from './IncomeSharesCard';
import {SpendingHoursCard} from './SpendingHoursCard';

interface InsightsContentProps {
  aggregate: LedgerAggregate;
  actions: ReportActions;
}

export function InsightsContent({
  aggregate,
  actions,
}: InsightsContentProps): ReactElement {
  const insights = useMemo(() => createInsights(aggregate), [aggregate]);
  if (insights.isEmpty) {
    return <EmptyLedger actions={actions} />;
  }
  return (
    <>
      <HourlyRateCard insights={insights} onOpenIncome={actions.onOpenIncome} />
      <ListGroup>
        <ListRow
          icon="list"
          title="Timeline"
          description="Every entry, newest first"
          onPress={actions.onOpenTimeline}
        />
      </ListGroup>
      {insights.spentMinor > 0 && (
        <SpendingHoursCard
          insights={insights}
          onOpenCategory={actions.onOpenCategory}
        />
      )}
      {insights.incomeMinor > 0 && (
        <IncomeSharesCard insights={insights} actions={actions} />
      )}
    </>
  );
}

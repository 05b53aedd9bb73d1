import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {LockedAnnualSummary} from '../../components/annualSummary/LockedAnnualSummary';
import {LockedInsights} from '../../components/insights/LockedInsights';
import type {ReportActions} from '../../components/report/reportActions';
import {
  getYear,
  getYearMonth,
  type YearMonth,
} from '../../domain/dates/localDate';
import type {InsightsPeriod} from '../../domain/reports/insights';
import {
  ReportScreen,
  type ReportSegment,
} from '../../screens/report/ReportScreen';
import {useHasFeature, useToday} from '../../store/hooks';
import {AnnualSummaryContainer} from './AnnualSummaryContainer';
import {InsightsContainer} from './InsightsContainer';
import {MonthlyReportContainer} from './MonthlyReportContainer';

/** Mounts only the selected, unlocked segment, so no other one runs a query. */
export function ReportContainer(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const hasAnnualSummary = useHasFeature('annualSummary');
  const hasInsights = useHasFeature('insights');
  const [segment, setSegment] = useState<ReportSegment>('month');
  // Null follows today into the next month or year.
  const [month, setMonth] = useState<YearMonth | null>(null);
  const [year, setYear] = useState<number | null>(null);
  const [period, setPeriod] = useState<InsightsPeriod>('last30Days');

  const actions: ReportActions = {
    onOpenMonth(nextMonth) {
      setMonth(nextMonth === getYearMonth(today) ? null : nextMonth);
      setSegment('month');
    },
    onOpenYear: nextYear =>
      setYear(nextYear === getYear(today) ? null : nextYear),
    onChangeInsightsPeriod: setPeriod,
    onOpenDay: date => navigation.navigate('DayDetail', {date}),
    onOpenCategory: categoryId =>
      navigation.navigate('CategoryDetail', {categoryId}),
    onOpenTimeline: () => navigation.navigate('Timeline'),
    onOpenIncome: () => navigation.navigate('IncomeSources'),
    onAddEntry: () => navigation.navigate('QuickEntry'),
  };

  function renderSegment(): ReactElement {
    switch (segment) {
      case 'month':
        return (
          <MonthlyReportContainer
            month={month ?? getYearMonth(today)}
            actions={actions}
          />
        );
      case 'year':
        return hasAnnualSummary ? (
          <AnnualSummaryContainer
            year={year ?? getYear(today)}
            actions={actions}
          />
        ) : (
          <LockedAnnualSummary
            onUnlock={() =>
              navigation.navigate('Membership', {feature: 'annualSummary'})
            }
          />
        );
      case 'insights':
        return hasInsights ? (
          <InsightsContainer period={period} actions={actions} />
        ) : (
          <LockedInsights
            onUnlock={() =>
              navigation.navigate('Membership', {feature: 'insights'})
            }
          />
        );
    }
  }

  return (
    <ReportScreen segment={segment} onChangeSegment={setSegment}>
      {renderSegment()}
    </ReportScreen>
  );
}

import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {ClearEntriesDialog} from '../../components/calendar/ClearEntriesDialog';
import type {DaySelection} from '../../components/calendar/daySelection';
import {MonthGrid} from '../../components/calendar/MonthGrid';
import {MonthSummary} from '../../components/calendar/MonthSummary';
import {MonthSwipeArea} from '../../components/calendar/MonthSwipeArea';
import {SelectionBar} from '../../components/calendar/SelectionBar';
import {ShadeLegend} from '../../components/calendar/ShadeLegend';
import {
  MonthPicker,
  type MonthPickerProps,
} from '../../components/dates/MonthPicker';
import {Card} from '../../components/ui/Card';
import {HeaderButton} from '../../components/ui/HeaderButton';
import {IconButton} from '../../components/ui/IconButton';
import {type Loadable, LoadableView} from '../../components/ui/LoadableView';
import {Screen} from '../../components/ui/Screen';
import type {ScreenHeaderProps} from '../../components/ui/ScreenHeader';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {describeDayCounts} from '../../domain/calendar/describeDays';
import {getYearMonth, type LocalDate} from '../../domain/dates/localDate';
import {formatCount, formatEntryCount} from '../../domain/formatCount';
import {summarizeDays} from '../../domain/reports/daySummary';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {spacing} from '../../styles/layout';

interface CalendarScreenProps {
  aggregate: Loadable<LedgerAggregate>;
  today: LocalDate;
  monthPicker: MonthPickerProps;
  /** Null outside select mode. */
  selection: DaySelection | null;
  /** Undefined when the ledger has no entries to clear. */
  onStartSelection?(): void;
  onOpenDay(date: LocalDate): void;
  onOpenSearch(): void;
  onAddIncome(): void;
}

function describeSelection({
  dates,
  entryCount,
  hasCountFailed,
}: DaySelection): string {
  if (dates.length === 0) {
    return 'Tap the days to clear';
  }
  const dayCountText = formatCount(dates.length, 'day');
  return hasCountFailed
    ? dayCountText
    : `${dayCountText}, ${formatEntryCount(entryCount)}`;
}

export function CalendarScreen({
  aggregate,
  today,
  monthPicker,
  selection,
  onStartSelection,
  onOpenDay,
  onOpenSearch,
  onAddIncome,
}: CalendarScreenProps): ReactElement {
  const days = useMemo(
    () =>
      aggregate.data ? summarizeDays(aggregate.data, aggregate.data.range) : [],
    [aggregate.data],
  );

  const header: ScreenHeaderProps = selection
    ? {
        title: 'Select days',
        subtitle: describeSelection(selection),
        actions: <HeaderButton label="Cancel" onPress={selection.onCancel} />,
      }
    : {
        title: 'Calendar',
        subtitle:
          aggregate.data && !aggregate.isError
            ? describeDayCounts(days)
            : 'Day by day',
        actions: (
          <>
            <IconButton
              icon="search"
              label="Search entries"
              tone="header"
              onPress={onOpenSearch}
            />
            {onStartSelection && (
              <HeaderButton label="Select" onPress={onStartSelection} />
            )}
          </>
        ),
      };

  return (
    <Screen {...header}>
      <ScrollBody>
        <LoadableView loadable={aggregate} skeleton="month">
          {monthLedger => (
            <>
              <Card style={styles.monthCard}>
                <MonthPicker {...monthPicker} />
                <MonthSwipeArea
                  {...monthPicker}
                  month={getYearMonth(monthLedger.range.firstDate)}>
                  <MonthGrid
                    days={days}
                    today={today}
                    selectedDates={selection?.dates}
                    onPressDay={selection?.onToggleDate ?? onOpenDay}
                  />
                </MonthSwipeArea>
                <ShadeLegend />
              </Card>
              {!selection && (
                <MonthSummary
                  aggregate={monthLedger}
                  onShowToday={() => monthPicker.onChange(getYearMonth(today))}
                  onAddIncome={onAddIncome}
                />
              )}
            </>
          )}
        </LoadableView>
      </ScrollBody>
      {selection && <SelectionBar selection={selection} />}
      {selection?.isConfirming && (
        <ClearEntriesDialog selection={selection} today={today} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthCard: {gap: 0, padding: 0, paddingTop: spacing.xs},
});

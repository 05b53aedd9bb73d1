import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DayAccruals} from '../../components/calendar/DayAccruals';
import {DayBalanceCard} from '../../components/calendar/DayBalanceCard';
import {DayBalanceCardSkeleton} from '../../components/calendar/DayBalanceCardSkeleton';
import {
  type PagedEntries,
  PagedEntryList,
} from '../../components/entries/PagedEntryList';
import {IncomeStartNotice} from '../../components/report/IncomeStartNotice';
import {Button} from '../../components/ui/Button';
import {
  type Loadable,
  LoadableFallback,
} from '../../components/ui/LoadableView';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import type {ScreenHeaderProps} from '../../components/ui/ScreenHeader';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {StateMessage} from '../../components/ui/StateMessage';
import {formatEntryCount} from '../../domain/formatCount';
import {findLaterIncomeStartDate} from '../../domain/reports/incomeStart';
import {formatDate} from '../../domain/dates/formatDate';
import {getYear, type LocalDate} from '../../domain/dates/localDate';
import {summarizeDay} from '../../domain/reports/daySummary';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {spacing} from '../../styles/layout';

/** The longest title that stays on one line on a 375 pt screen. */
const MAX_TITLE_LENGTH = 21;

interface DayDetailScreenProps {
  date: LocalDate;
  /** Covers only date. */
  aggregate: Loadable<LedgerAggregate>;
  pagedEntries: PagedEntries;
  onAddEntry(): void;
  onOpenIncome(): void;
  onOpenFixedCosts(): void;
  onBack(): void;
}

function formatTitle(date: LocalDate): string {
  const title = formatDate(date, 'weekdayDayMonth');
  return title.length > MAX_TITLE_LENGTH
    ? formatDate(date, 'shortWeekdayDayMonth')
    : title;
}

export function DayDetailScreen({
  date,
  aggregate,
  pagedEntries,
  onAddEntry,
  onOpenIncome,
  onOpenFixedCosts,
  onBack,
}: DayDetailScreenProps): ReactElement {
  const year = getYear(date);
  const header: ScreenHeaderProps = {
    title: formatTitle(date),
    subtitle: year === getYear(pagedEntries.today) ? undefined : String(year),
    onBack,
  };

  if (aggregate.isError || !aggregate.data) {
    return (
      <Screen
        {...header}
        headerContent={!aggregate.isError && <DayBalanceCardSkeleton />}>
        <ScrollBody>
          <LoadableFallback loadable={aggregate} skeleton="rows" />
        </ScrollBody>
      </Screen>
    );
  }

  const day = summarizeDay(aggregate.data, date);
  const isFuture = day.status === 'future';
  const incomeStartDate =
    day.status === 'untracked'
      ? null
      : findLaterIncomeStartDate(aggregate.data.incomeSources, date);
  return (
    <Screen
      {...header}
      headerContent={<DayBalanceCard day={day} />}
      footer={
        !isFuture && (
          <Button label="Add entry to this day" onPress={onAddEntry} />
        )
      }>
      <PagedEntryList
        pagedEntries={pagedEntries}
        hasDayHeadings={false}
        header={
          day.entryCount > 0 || incomeStartDate !== null ? (
            <View style={styles.listHeader}>
              {isFuture && (
                <Notice message="This day hasn’t started where you are now. Its earnings count once it does." />
              )}
              {incomeStartDate !== null && (
                <IncomeStartNotice
                  startDate={incomeStartDate}
                  onOpenIncome={onOpenIncome}
                />
              )}
              {day.entryCount > 0 && (
                <SectionHeader title={formatEntryCount(day.entryCount)} />
              )}
            </View>
          ) : undefined
        }
        footer={
          <DayAccruals
            aggregate={aggregate.data}
            day={day}
            onOpenFixedCosts={onOpenFixedCosts}
          />
        }
        emptyState={
          <StateMessage
            icon="inbox"
            title={
              day.status === 'inProgress' ? 'No entries yet' : 'No entries'
            }
            message="Add what you spent or received."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

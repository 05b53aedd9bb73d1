import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {getEarningStatus} from '../../domain/balance/balanceStatus';
import {describeEarningTime} from '../../domain/balance/earningTime';
import {
  addAmountToToday,
  type EntryAmount,
  removeAmountFromToday,
} from '../../domain/balance/entryImpact';
import {createLiveDay} from '../../domain/balance/liveBalance';
import {formatDate} from '../../domain/dates/formatDate';
import type {LocalDateTime} from '../../domain/dates/localTime';
import {
  type EntryDraft,
  getDraftDateTime,
} from '../../domain/entries/entryDraft';
import type {HomeSummary} from '../../domain/reports/homeSummary';
import {findLaterIncomeStartDate} from '../../domain/reports/incomeStart';
import {radius, spacing} from '../../styles/layout';
import {typography} from '../../styles/typography';
import {Text} from '../ui/Text';
import {BalancePreview} from './BalancePreview';

interface EntryImpactProps {
  draft: EntryDraft;
  amount: EntryAmount;
  homeSummary: HomeSummary;
  now: LocalDateTime;
}

/** What the typed amount is worth in earning time, and what it does to today. */
export function EntryImpact({
  draft,
  amount,
  homeSummary,
  now,
}: EntryImpactProps): ReactElement {
  const styles = useStyles();
  const {isMasked} = useAmountFormat();
  const {todayAggregate} = homeSummary;
  const {localDate} = getDraftDateTime(draft, now);
  const aggregateBefore =
    draft.original?.localDate === todayAggregate.today
      ? removeAmountFromToday(todayAggregate, draft.original)
      : todayAggregate;
  const hasAmount = amount.amountMinor > 0;
  // Beside the typed amount, the earning time would reveal a hidden wage.
  const earningTime =
    hasAmount && !isMasked
      ? describeEarningTime(
          amount.amountMinor,
          todayAggregate.incomeSources,
          localDate,
        )
      : null;
  const incomeStartDate = findLaterIncomeStartDate(
    todayAggregate.incomeSources,
    localDate,
  );

  return (
    <View style={styles.column}>
      <Text
        variant="secondary"
        color="secondaryText"
        align="center"
        isCompact
        style={styles.earningTime}>
        {earningTime && `${earningTime} of your earnings`}
      </Text>
      <View style={styles.box}>
        {localDate === now.localDate ? (
          <BalancePreview
            dayBefore={createLiveDay(aggregateBefore)}
            dayAfter={createLiveDay(addAmountToToday(aggregateBefore, amount))}
            hasAmount={hasAmount}
            status={getEarningStatus(todayAggregate.incomeSources, now)}
            msOfDay={now.msOfDay}
          />
        ) : (
          <View>
            <Text
              variant="secondary"
              color="secondaryText"
              align="center"
              isCompact>
              Counts on {formatDate(localDate, 'weekdayDayMonth')}
            </Text>
            {incomeStartDate !== null && (
              <Text
                variant="caption"
                color="secondaryText"
                align="center"
                isCompact>
                {`Before your income starts on ${formatDate(incomeStartDate, 'shortDayMonthYear')}`}
              </Text>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {gap: spacing.md, marginTop: -spacing.md},
  earningTime: {minHeight: typography.secondary.lineHeight},
  box: {
    justifyContent: 'center',
    gap: 6,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

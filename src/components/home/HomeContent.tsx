import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {getEarningStatus} from '../../domain/balance/balanceStatus';
import type {HomeSummary} from '../../domain/reports/homeSummary';
import {type LiveClock, useLiveBalance} from '../../hooks/useLiveBalance';
import {GUTTER, spacing} from '../../styles/layout';
import {ScreenHeader, type ScreenHeaderProps} from '../ui/ScreenHeader';
import {BalanceCard} from './BalanceCard';
import {CollapsedHeader} from './CollapsedHeader';
import {EntryChips} from './EntryChips';
import {ForecastCard} from './ForecastCard';
import {FrequentCategories} from './FrequentCategories';
import type {HomeActions} from './homeActions';
import {IncomePrompt} from './IncomePrompt';
import {MonthSpendingCard} from './MonthSpendingCard';
import {TodayMixCard} from './TodayMixCard';
import {TrendCard} from './TrendCard';

interface HomeContentProps {
  header: ScreenHeaderProps;
  summary: HomeSummary;
  clock: LiveClock;
  actions: HomeActions;
}

export function HomeContent({
  header,
  summary,
  clock,
  actions,
}: HomeContentProps): ReactElement {
  const styles = useStyles();
  const {liveDay, todayAggregate, outlook} = summary;
  const live = useLiveBalance(liveDay, clock);
  const status = getEarningStatus(todayAggregate.incomeSources, clock.now);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}>
        <View style={styles.overscrollFill} />
        <ScreenHeader
          {...header}
          headerContent={
            <BalanceCard day={liveDay} live={live} status={status} />
          }
        />
        <View style={styles.body}>
          <EntryChips summary={summary} actions={actions} />
          {status.kind === 'noIncome' && (
            <IncomePrompt
              sources={todayAggregate.incomeSources}
              actions={actions}
            />
          )}
          <FrequentCategories
            categories={summary.frequentCategories}
            onAddEntry={actions.onAddEntry}
          />
          {todayAggregate.trackingStartDate !== null && (
            <>
              <TrendCard
                days={summary.trendDays}
                balanceMinor={summary.trendBalanceMinor}
                today={todayAggregate.today}
                onOpenDay={actions.onOpenDay}
              />
              <TodayMixCard
                todayAggregate={todayAggregate}
                msOfDay={clock.now.msOfDay}
              />
              <MonthSpendingCard
                outlook={outlook}
                today={todayAggregate.today}
              />
              <ForecastCard
                outlook={outlook}
                onOpenFixedCosts={actions.onOpenFixedCosts}
              />
            </>
          )}
        </View>
      </Animated.ScrollView>
      <CollapsedHeader live={live} scrollOffset={scrollOffset} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    width: '100%',
    height: 1000,
    backgroundColor: colors.header,
  },
  body: {
    gap: spacing.md,
    padding: GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: 32,
  },
}));

import type {ReactElement} from 'react';
import {BalanceCardSkeleton} from '../../components/home/BalanceCardSkeleton';
import {HomeContent} from '../../components/home/HomeContent';
import type {HomeActions} from '../../components/home/homeActions';
import {IconButton} from '../../components/ui/IconButton';
import {
  type Loadable,
  LoadableFallback,
} from '../../components/ui/LoadableView';
import {MaskedAmounts} from '../../components/ui/MaskedAmounts';
import {Screen} from '../../components/ui/Screen';
import type {ScreenHeaderProps} from '../../components/ui/ScreenHeader';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {formatDate} from '../../domain/dates/formatDate';
import type {HomeSummary} from '../../domain/reports/homeSummary';
import type {LiveClock} from '../../hooks/useLiveBalance';

interface HomeScreenProps {
  summary: Loadable<HomeSummary>;
  clock: LiveClock;
  areAmountsHidden: boolean;
  actions: HomeActions;
}

export function HomeScreen({
  summary,
  clock,
  areAmountsHidden,
  actions,
}: HomeScreenProps): ReactElement {
  const header: ScreenHeaderProps = {
    title: 'Today',
    subtitle: formatDate(clock.now.localDate, 'weekdayDayMonth'),
    actions: (
      <>
        <IconButton
          icon={areAmountsHidden ? 'eye-off' : 'eye'}
          label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
          tone="header"
          onPress={actions.onToggleAmounts}
        />
        <IconButton
          icon="briefcase"
          label="Income sources"
          tone="header"
          onPress={actions.onOpenIncome}
        />
        <IconButton
          icon="award"
          label="Membership"
          tone="header"
          onPress={actions.onOpenMembership}
        />
      </>
    ),
  };

  if (summary.isError || !summary.data) {
    return (
      <Screen
        {...header}
        headerContent={!summary.isError && <BalanceCardSkeleton />}>
        <ScrollBody>
          <LoadableFallback loadable={summary} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <MaskedAmounts isMasked={areAmountsHidden}>
      <HomeContent
        header={header}
        summary={summary.data}
        clock={clock}
        actions={actions}
      />
    </MaskedAmounts>
  );
}

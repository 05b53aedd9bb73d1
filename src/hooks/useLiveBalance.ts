import {useCallback, useEffect, useRef} from 'react';
import {
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useServices} from '../contexts/ServicesContext';
import {calculateBarFraction} from '../domain/balance/barScale';
import {
  calculateLiveBalance,
  type LiveBalance,
  type LiveDay,
} from '../domain/balance/liveBalance';
import {MS_PER_DAY} from '../domain/dates/localDate';
import type {AmountSign} from '../domain/money/precision';
import type {LocalNow} from './useLocalNow';

export interface LiveClock {
  now: LocalNow;
  /** False while Home is hidden or the app is in the background. */
  isLive: boolean;
  refreshNow(): void;
}

export interface LiveBalanceValues {
  /** The balance at clock.now, for everything that React renders. */
  snapshot: LiveBalance;
  /** The rest change on the UI thread with every frame. */
  msOfDay: DerivedValue<number>;
  balance: DerivedValue<LiveBalance>;
  /** The signed share of the bar that is filled, eased after a change. */
  barFraction: DerivedValue<number>;
}

function useFrameTime({now, isLive}: LiveClock): DerivedValue<number> {
  const {midnightSystemMs} = now;
  const msOfDay = useSharedValue(now.msOfDay);
  const updateTime = useCallback(() => {
    'worklet';
    msOfDay.set(
      Math.max(0, Math.min(Date.now() - midnightSystemMs, MS_PER_DAY)),
    );
  }, [msOfDay, midnightSystemMs]);
  const frameCallback = useFrameCallback(updateTime, false);
  useEffect(() => frameCallback.setActive(isLive), [frameCallback, isLive]);
  return msOfDay;
}

function useTurnedGreenHaptic(sign: AmountSign): void {
  const {haptics} = useServices();
  const wasNegative = useRef(false);
  useEffect(() => {
    if (wasNegative.current && sign !== 'negative') {
      haptics.playHaptic('turnedGreen');
    }
    wasNegative.current = sign === 'negative';
  }, [haptics, sign]);
}

/** Evaluates day on every frame, without a React render. */
export function useLiveBalance(
  day: LiveDay,
  clock: LiveClock,
): LiveBalanceValues {
  const {refreshNow, isLive} = clock;
  const snapshot = calculateLiveBalance(day, clock.now.msOfDay);
  const {sign, scaleMinor} = snapshot;
  const msOfDay = useFrameTime(clock);
  const balance = useDerivedValue(() =>
    calculateLiveBalance(day, msOfDay.get()),
  );

  useAnimatedReaction(
    () =>
      balance.get().sign !== sign || balance.get().scaleMinor !== scaleMinor,
    isSnapshotStale => {
      if (isSnapshotStale && isLive) {
        scheduleOnRN(refreshNow);
      }
    },
  );
  useTurnedGreenHaptic(sign);

  // Animating the entries' net amount takes the bar through zero, so it drains
  // before it changes side.
  const netEntriesMinor = day.extraIncomeMinor - day.spentMinor;
  const easedNetMinor = useDerivedValue(() =>
    withSpring(netEntriesMinor, {duration: 700, dampingRatio: 0.9}),
  );
  const easedScaleMinor = useDerivedValue(() =>
    withTiming(scaleMinor, {duration: 500}),
  );
  const barFraction = useDerivedValue(() =>
    calculateBarFraction(
      balance.get().earnedMinor + easedNetMinor.get(),
      easedScaleMinor.get(),
    ),
  );

  return {snapshot, msOfDay, balance, barFraction};
}

import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  addMonths,
  EARLIEST_DATE,
  getYearMonth,
} from '../../domain/dates/localDate';
import type {MonthPickerProps} from '../dates/MonthPicker';

/** A release beyond this distance changes the month. */
const COMMIT_DISTANCE = 64;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const ENTRANCE_DISTANCE = 120;
const TRANSPARENT_DISTANCE = 280;
/** Divides a drag towards a month that cannot be shown. */
const OVERSCROLL_FRICTION = 5;
const SETTLE_TIMING = {duration: 240, easing: Easing.out(Easing.cubic)};

interface MonthSwipeAreaProps extends MonthPickerProps {
  children: ReactNode;
}

/** Follows a horizontal drag, and slides children in whenever month changes. */
export function MonthSwipeArea({
  month,
  lastMonth,
  onChange,
  children,
}: MonthSwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const previousMonth =
    month > getYearMonth(EARLIEST_DATE) ? addMonths(month, -1) : null;
  const nextMonth = month < lastMonth ? addMonths(month, 1) : null;

  const displayedMonth = useRef(month);
  useLayoutEffect(() => {
    if (month === displayedMonth.current) {
      return;
    }
    const direction = month > displayedMonth.current ? 1 : -1;
    displayedMonth.current = month;
    offsetX.set(
      withSequence(
        withTiming(direction * ENTRANCE_DISTANCE, {duration: 0}),
        withTiming(0, SETTLE_TIMING),
      ),
    );
  }, [month, offsetX]);

  const swipeGesture = usePanGesture({
    activeOffsetX: [-12, 12],
    failOffsetY: [-16, 16],
    onUpdate: ({translationX}) => {
      'worklet';
      const targetMonth = translationX > 0 ? previousMonth : nextMonth;
      offsetX.set(translationX / (targetMonth ? 1 : OVERSCROLL_FRICTION));
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      offsetX.set(withTiming(0, SETTLE_TIMING));
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const targetMonth = distance > 0 ? previousMonth : nextMonth;
      if (targetMonth && !canceled && Math.abs(distance) > COMMIT_DISTANCE) {
        scheduleOnRN(onChange, targetMonth);
      }
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / TRANSPARENT_DISTANCE),
    transform: [{translateX: offsetX.get()}],
  }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={styles.clip}>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
});

import {type ReactElement, type ReactNode, useEffect} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useTheme} from '../../contexts/ThemeContext';
import {SHEET_CLOSE_MS, SHEET_OPEN_MS} from '../../styles/motion';

const OPEN_TIMING = {duration: SHEET_OPEN_MS, easing: Easing.out(Easing.cubic)};
const CLOSE_TIMING = {...OPEN_TIMING, duration: SHEET_CLOSE_MS};
const DRAG_ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 140;
/** A flick counts as the distance that it would travel in this time. */
const FLICK_PROJECTION_SECONDS = 0.2;

interface SheetPresenterProps {
  /** dismissSheet slides the sheet out, then calls onDismissed. */
  renderSheet(dismissSheet: () => void): ReactNode;
  onDismissed(): void;
}

/** Gives a Sheet inside a screen the motion that the navigator gives a sheet route. */
export function SheetPresenter({
  renderSheet,
  onDismissed,
}: SheetPresenterProps): ReactElement {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const offsetY = useSharedValue(height);
  useEffect(() => {
    offsetY.set(withTiming(0, OPEN_TIMING));
  }, [offsetY]);

  function dismissSheet(): void {
    'worklet';
    offsetY.set(
      withTiming(height, CLOSE_TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(onDismissed);
        }
      }),
    );
  }

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({translationY, velocityY}) => {
      'worklet';
      const projectedY = translationY + velocityY * FLICK_PROJECTION_SECONDS;
      if (projectedY > DISMISS_DISTANCE) {
        dismissSheet();
      } else {
        offsetY.set(withTiming(0, OPEN_TIMING));
      }
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offsetY.get() / height,
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));

  return (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.backdrop},
          backdropStyle,
        ]}
      />
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={[StyleSheet.absoluteFill, sheetStyle]}>
          {renderSheet(dismissSheet)}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

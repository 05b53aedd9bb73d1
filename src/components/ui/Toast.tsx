import {type ReactElement, useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {GUTTER, radius, shadows, spacing} from '../../styles/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TIMING = {duration: 200};

interface ToastProps {
  message: string;
  /** Includes the safe-area inset. 0 on a screen without a bottom bar. */
  bottomBarHeight: number;
  onUndo?(): void;
}

export function Toast({
  message,
  bottomBarHeight,
  onUndo,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const bottom =
    Math.max(bottomBarHeight, useSafeAreaInsets().bottom, spacing.md) +
    spacing.sm;
  const progress = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    bottom: withTiming(bottom, TIMING),
    transform: [{translateY: (1 - progress.get()) * spacing.lg}],
  }));
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  return (
    <Animated.View style={[styles.toast, positionStyle]}>
      <Text variant="secondary" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable label="Undo" onPress={onUndo} style={styles.action}>
          <Text variant="labelStrong" color="toastAction">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.toast,
  },
  message: {flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14},
  action: {justifyContent: 'center', paddingHorizontal: spacing.lg},
}));

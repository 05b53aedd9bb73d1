import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import {useServices} from '../../contexts/ServicesContext';
import {createThemedStyles, useTheme} from '../../contexts/ThemeContext';
import type {LiveBalanceValues} from '../../hooks/useLiveBalance';
import {radius} from '../../styles/layout';

const GLOW_PERIOD_MS = 2400;

interface BalanceBarProps {
  live: LiveBalanceValues;
  /** The collapsed header's bar, which has no edge marker. */
  isThin?: boolean;
  isEarning?: boolean;
}

/** Green from the left or red from the right. A frame changes no layout. */
export function BalanceBar(props: BalanceBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, props.isThin && styles.thinTrack]}>
      <BarFill {...props} direction={1} />
      <BarFill {...props} direction={-1} />
    </View>
  );
}

/** The red fill is the green one mirrored, with a direction of -1. */
function BarFill({
  live: {barFraction, msOfDay},
  isThin = false,
  isEarning = false,
  direction,
}: BalanceBarProps & {direction: 1 | -1}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {Gradient} = useServices();
  const isMotionReduced = useReducedMotion();
  const startColor =
    direction === 1 ? colors.chartPositive : colors.chartNegative;
  const edgeColor =
    direction === 1 ? colors.barPositiveEdge : colors.barNegativeEdge;

  const length = useDerivedValue(() =>
    Math.max(0, barFraction.get() * direction),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: length.get()}],
  }));
  const edgeStyle = useAnimatedStyle(() => ({
    opacity: length.get() > 0 ? 1 : 0,
    transform: [{translateX: `${length.get() * 100}%`}],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced
      ? 0.6
      : 0.6 + 0.3 * Math.sin((2 * Math.PI * msOfDay.get()) / GLOW_PERIOD_MS),
  }));

  return (
    <View style={[StyleSheet.absoluteFill, {transform: [{scaleX: direction}]}]}>
      <Animated.View
        testID={direction === 1 ? 'green-fill' : 'red-fill'}
        style={[styles.fill, fillStyle]}>
        <Gradient startColor={startColor} endColor={edgeColor} />
      </Animated.View>
      {!isThin && (
        <Animated.View style={[StyleSheet.absoluteFill, edgeStyle]}>
          {isEarning && (
            <Animated.View
              style={[
                styles.edge,
                {boxShadow: `0 0 14px 5px ${edgeColor}`},
                glowStyle,
              ]}
            />
          )}
          <View style={styles.edge} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 36,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.barTrack,
  },
  thinTrack: {height: 12},
  fill: {flex: 1, transformOrigin: 'left'},
  edge: {
    position: 'absolute',
    left: -3,
    width: 3,
    height: '100%',
    backgroundColor: colors.onPrimary,
  },
}));

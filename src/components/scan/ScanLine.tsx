import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {applyOpacity} from '../../styles/colorMath';
import {radius} from '../../styles/layout';

const SWEEP_TIMING = {duration: 1300, easing: Easing.inOut(Easing.sin)};

/** A glowing line that sweeps its parent from top to bottom and back. */
export function ScanLine(): ReactElement {
  const styles = useStyles();
  const {height, onLayout} = useLayoutSize();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, SWEEP_TIMING), -1, true));
  }, [progress]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{translateY: progress.get() * height}],
  }));

  return (
    <View onLayout={onLayout} style={styles.area}>
      <Animated.View style={[styles.line, sweepStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  area: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: applyOpacity(colors.brand, 0.12),
  },
  line: {
    height: 3,
    backgroundColor: colors.brand,
    boxShadow: `0 0 24px 8px ${applyOpacity(colors.brand, 0.55)}`,
  },
}));

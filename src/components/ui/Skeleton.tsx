import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Card} from './Card';

const BLOCK_HEIGHTS = [140, 72];

/** Pulsing placeholder cards, shown while a screen's data loads. */
export function Skeleton(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, {opacity}]}>
      {BLOCK_HEIGHTS.map(height => (
        <Card key={height}>
          <View style={[styles.block, styles.titleBlock]} />
          <View style={[styles.block, {height}]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {gap: spacing.md},
  block: {borderRadius: radius.control, backgroundColor: colors.muted},
  titleBlock: {width: '45%', height: 18},
}));

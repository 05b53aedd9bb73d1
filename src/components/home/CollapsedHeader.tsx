import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import type {LiveBalanceValues} from '../../hooks/useLiveBalance';
import {GUTTER, spacing} from '../../styles/layout';
import {fonts} from '../../styles/typography';
import {BalanceBar} from './BalanceBar';
import {BalanceFigure} from './BalanceFigure';

const ROW_HEIGHT = 48;
const SEAM_OVERLAP = 1;
/** The scroll offsets over which the large figure and bar leave the screen. */
const COLLAPSE_OFFSETS = [110, 160];

interface CollapsedHeaderProps {
  live: LiveBalanceValues;
  scrollOffset: SharedValue<number>;
}

/** Slides out from under the status bar, so the balance stays in view. */
export function CollapsedHeader({
  live,
  scrollOffset,
}: CollapsedHeaderProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: interpolate(
          scrollOffset.get(),
          COLLAPSE_OFFSETS,
          [-ROW_HEIGHT, 0],
          'clamp',
        ),
      },
    ],
  }));
  return (
    <>
      <Animated.View aria-hidden style={[styles.row, {top}, slideStyle]}>
        <BalanceFigure live={live} style={styles.figure} />
        <View style={styles.bar}>
          <BalanceBar live={live} isThin />
        </View>
      </Animated.View>
      <View style={[styles.statusBar, {height: top + SEAM_OVERLAP}]} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  statusBar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.header,
  },
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    height: ROW_HEIGHT,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.header,
  },
  figure: {color: colors.onPrimary, fontFamily: fonts.regular, fontSize: 20},
  bar: {flex: 1},
}));

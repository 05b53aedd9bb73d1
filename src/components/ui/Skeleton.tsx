import {type ReactElement, type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Card} from './Card';

function TitledBlock({height}: {height: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={[styles.block, styles.title]} />
      <View style={[styles.block, {height}]} />
    </View>
  );
}

function RowBlocks(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.block, styles.icon]} />
      <View style={styles.texts}>
        <View style={[styles.block, styles.title]} />
        <View style={[styles.block, styles.description]} />
      </View>
    </View>
  );
}

function MonthBlocks(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.month}>
      <View style={[styles.block, styles.title, styles.monthTitle]} />
      {Array.from({length: 5}, (_week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {Array.from({length: 7}, (_day, dayIndex) => (
            <View key={dayIndex} style={[styles.block, styles.day]} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** The content of each card of a variant. */
const VARIANTS = {
  charts: [<TitledBlock height={140} />, <TitledBlock height={72} />],
  card: [<TitledBlock height={72} />],
  rows: [<RowBlocks />, <RowBlocks />, <RowBlocks />],
  month: [<MonthBlocks />],
} satisfies Record<string, ReactNode[]>;

export type SkeletonVariant = keyof typeof VARIANTS;

/** Cards with pulsing placeholder blocks, shown while a screen's data loads. */
export function Skeleton({
  variant = 'charts',
}: {
  variant?: SkeletonVariant;
}): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.column}>
      {VARIANTS[variant].map((blocks, index) => (
        <Card key={index}>
          <Animated.View style={{opacity}}>{blocks}</Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {gap: spacing.md},
  block: {borderRadius: radius.control, backgroundColor: colors.border},
  title: {width: '45%', height: 16},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  icon: {width: 36, height: 36, borderRadius: radius.round},
  texts: {flex: 1, gap: spacing.sm},
  description: {width: '70%', height: 10},
  month: {gap: spacing.xs},
  monthTitle: {alignSelf: 'center', marginBottom: spacing.xxl},
  week: {flexDirection: 'row', gap: spacing.xs},
  day: {flex: 1, height: 52},
}));

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {ShadeLevel} from '../../domain/reports/daySummary';
import {spacing} from '../../styles/layout';
import {Text} from '../ui/Text';

const SHADE_LEVELS: ShadeLevel[] = [1, 2, 3, 4];

export function ShadeLegend(): ReactElement {
  const {colors, dayShades} = useTheme();
  const swatchColors = [
    ...SHADE_LEVELS.map(
      level => dayShades.negative[level].background,
    ).reverse(),
    colors.border,
    ...SHADE_LEVELS.map(level => dayShades.positive[level].background),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label="You overspent on red days and saved on green days. A stronger shade is a larger balance."
      style={styles.legend}>
      <Text variant="caption" color="secondaryText" isCompact>
        Overspent
      </Text>
      <View style={styles.swatches}>
        {swatchColors.map(backgroundColor => (
          <View
            key={backgroundColor}
            style={[styles.swatch, {backgroundColor}]}
          />
        ))}
      </View>
      <Text variant="caption" color="secondaryText" isCompact>
        Saved
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  swatches: {flexDirection: 'row', gap: spacing.xs},
  swatch: {width: 14, height: 14, borderRadius: 4},
});

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../../contexts/ThemeContext';
import {radius} from '../../styles/layout';

interface ProgressBarProps {
  label: string;
  /** Drawn clamped to the range 0 to 1. */
  ratio: number;
  /** Defaults to the brand colour. */
  color?: string;
  height?: number;
}

export function ProgressBar({
  label,
  ratio,
  color,
  height = 8,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.max(0, Math.min(1, ratio)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, {height}]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: color ?? colors.brand},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  fill: {height: '100%', borderRadius: radius.round},
}));

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/layout';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';

interface LabeledProgressProps {
  label: string;
  percent: number;
}

export function LabeledProgress({
  label,
  percent,
}: LabeledProgressProps): ReactElement {
  useAnnouncement(label);
  return (
    <View style={styles.column}>
      <View aria-hidden style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}…
        </Text>
        <Text variant="label" color="secondaryText" style={styles.percent}>
          {percent}%
        </Text>
      </View>
      <ProgressBar label={label} ratio={percent / 100} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.xs},
  labels: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  percent: {fontVariant: ['tabular-nums']},
});

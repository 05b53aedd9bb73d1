import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const CHEVRON_SIZE = 16;

interface ShareRowProps {
  /** A 36 pt circle. */
  leading: ReactNode;
  name: string;
  color: string;
  /** The length of the bar, from 0 to 1. */
  ratio: number;
  valueText: string;
  /** Shown under valueText. */
  detailText: string;
  onPress(): void;
}

/** One category's or income source's part of a total. */
export function ShareRow({
  leading,
  name,
  color,
  ratio,
  valueText,
  detailText,
  onPress,
}: ShareRowProps): ReactElement {
  return (
    <Touchable
      label={`${name}, ${valueText}, ${detailText}`}
      onPress={onPress}
      style={styles.row}>
      {leading}
      <View aria-hidden style={styles.lines}>
        <View style={styles.line}>
          <Text variant="label" isCompact numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text variant="labelStrong" isCompact style={styles.number}>
            {valueText}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>
            <ProgressBar label={name} ratio={ratio} color={color} height={6} />
          </View>
          <Text
            variant="caption"
            color="secondaryText"
            align="right"
            isCompact
            style={[styles.number, styles.detail]}>
            {detailText}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" size={CHEVRON_SIZE} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -spacing.xs,
  },
  lines: {flex: 1, gap: 2, marginLeft: spacing.sm},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  number: {fontVariant: ['tabular-nums']},
  detail: {minWidth: 72},
});

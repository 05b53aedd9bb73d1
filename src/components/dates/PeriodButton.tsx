import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface PeriodButtonProps {
  unit: 'month' | 'year' | 'period';
  title: string;
  onPress(): void;
}

/** Names the period on display, and opens its picker. */
export function PeriodButton({
  unit,
  title,
  onPress,
}: PeriodButtonProps): ReactElement {
  return (
    <Touchable
      label={`${title}, choose a ${unit}`}
      onPress={onPress}
      style={styles.button}>
      <Text variant="section" isCompact>
        {title}
      </Text>
      <Icon name="chevron-down" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
});

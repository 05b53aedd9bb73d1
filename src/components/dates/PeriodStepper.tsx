import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  /** Makes the title a button. */
  onTitlePress?(): void;
}

export function PeriodStepper({
  unit,
  title,
  hasPrevious,
  hasNext,
  onStep,
  onTitlePress,
}: PeriodStepperProps): ReactElement {
  const titleText = (
    <Text variant="section" isCompact>
      {title}
    </Text>
  );
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        color="accent"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onTitlePress ? (
        <Touchable
          label={`${title}, choose a ${unit}`}
          onPress={onTitlePress}
          style={styles.title}>
          {titleText}
          <Icon name="chevron-down" size={16} color="secondaryText" />
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        color="accent"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
});

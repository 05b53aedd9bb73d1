import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {PeriodButton} from './PeriodButton';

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
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        color="accent"
        isDisabled={!hasPrevious}
        isRepeatable
        onPress={() => onStep(-1)}
      />
      {onTitlePress ? (
        <PeriodButton unit={unit} title={title} onPress={onTitlePress} />
      ) : (
        <Text variant="section" isCompact>
          {title}
        </Text>
      )}
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        color="accent"
        isDisabled={!hasNext}
        isRepeatable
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
});

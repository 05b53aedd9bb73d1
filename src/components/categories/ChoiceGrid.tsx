import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Card} from '../ui/Card';
import type {ChoiceGroupProps} from '../ui/choice';
import {FormField} from '../ui/FormField';
import {Touchable} from '../ui/Touchable';

export const CHOICE_SIZE = 40;
const COLUMN_COUNT = 6;

interface ChoiceGridProps<Value> extends ChoiceGroupProps<Value> {
  /** The colour of the ring around the selected choice. */
  ringColor: string;
  /** Returns a circle of CHOICE_SIZE. */
  renderChoice(value: Value, isSelected: boolean): ReactNode;
}

/** A labelled field whose choices are circles. */
export function ChoiceGrid<Value extends string>({
  label,
  choices,
  value,
  ringColor,
  renderChoice,
  onChange,
}: ChoiceGridProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <FormField label={label}>
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={label} style={styles.grid}>
          {choices.map(choice => {
            const isSelected = choice.value === value;
            return (
              <Touchable
                key={choice.value}
                role="radio"
                aria-checked={isSelected}
                label={choice.label}
                haptic="selection"
                onPress={() => onChange(choice.value)}
                style={styles.cell}>
                <View
                  style={[styles.ring, isSelected && {borderColor: ringColor}]}>
                  {renderChoice(choice.value, isSelected)}
                </View>
              </Touchable>
            );
          })}
        </View>
      </Card>
    </FormField>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: spacing.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 2},
  // Just under a sixth, so that rounding never wraps the last column.
  cell: {width: `${99.9 / COLUMN_COUNT}%`, alignItems: 'center'},
  ring: {
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {CONTROL_HEIGHT, radius, spacing} from '../../styles/layout';
import type {Choice, ChoiceGroupProps} from './choice';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RadioListProps<Value> extends ChoiceGroupProps<Value> {
  choices: readonly (Choice<Value> & {description?: string})[];
}

export function RadioList<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {choices.map(choice => (
        <Touchable
          key={choice.value}
          role="radio"
          label={choice.label}
          aria-checked={choice.value === value}
          accessibilityHint={choice.description}
          haptic="selection"
          style={[styles.row, choice.value === value && styles.selectedRow]}
          onPress={() => onChange(choice.value)}>
          <View style={styles.texts}>
            <Text variant="bodyMedium">{choice.label}</Text>
            {choice.description !== undefined && (
              <Text variant="caption" color="secondaryText">
                {choice.description}
              </Text>
            )}
          </View>
          <View
            style={[
              styles.radio,
              choice.value === value && styles.selectedRadio,
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedRow: {borderColor: colors.brand},
  texts: {flex: 1},
  radio: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.chartNeutral,
  },
  selectedRadio: {borderWidth: 7, borderColor: colors.brand},
}));

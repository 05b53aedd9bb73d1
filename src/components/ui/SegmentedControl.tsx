import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, radius} from '../../styles/layout';
import type {ChoiceGroupProps} from './choice';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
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
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="labelStrong"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                isCompact
                numberOfLines={1}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  segment: {flex: 1, height: MIN_TOUCH_SIZE, padding: 3},
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  selectedThumb: {backgroundColor: colors.primary},
}));

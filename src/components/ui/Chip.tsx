import type {ReactElement} from 'react';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, radius} from '../../styles/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  /** A shorter form of label to display. */
  text?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Chips grow from this width to fill their row. */
  flexBasis: number | `${number}%`;
  onPress(): void;
}

export function Chip({
  role,
  label,
  text = label,
  isSelected,
  isDisabled = false,
  flexBasis,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      haptic="selection"
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        {flexBasis},
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}>
      <Text
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        align="center"
        isCompact>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  disabled: {opacity: 0.35},
}));

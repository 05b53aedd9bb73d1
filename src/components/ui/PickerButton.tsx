import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useFieldStyles} from './fieldStyles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PickerButtonProps {
  /** VoiceOver reads it before valueText. */
  label: string;
  valueText: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  isSmall?: boolean;
  onPress(): void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  leading,
  trailingIcon,
  isSmall = false,
  onPress,
}: PickerButtonProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      label={`${label}, ${valueText}`}
      onPress={onPress}
      style={[fieldStyles.box, isSmall && fieldStyles.smallBox]}>
      {leading}
      <Text
        variant={isSmall ? 'label' : 'body'}
        align={trailingIcon ? 'left' : 'right'}
        isCompact={isSmall}
        style={styles.value}>
        {valueText}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color="secondaryText" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {flexGrow: 1, flexShrink: 1},
});

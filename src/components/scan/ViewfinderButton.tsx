import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '../ui/Icon';
import {IconCircle} from '../ui/IconCircle';
import {Touchable} from '../ui/Touchable';

interface ViewfinderButtonProps {
  icon: IconName;
  label: string;
  isHighlighted?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** A round button beside the shutter, larger than an IconButton. */
export function ViewfinderButton({
  icon,
  label,
  isHighlighted = false,
  isDisabled,
  onPress,
}: ViewfinderButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={isDisabled && styles.disabled}>
      <IconCircle
        icon={icon}
        tone={isHighlighted ? 'badge' : 'header'}
        size={52}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: 0.35},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {MIN_TOUCH_SIZE} from '../../styles/layout';
import type {Tone} from '../../styles/tones';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Draws the icon in a tinted circle. */
  tone?: Tone;
  /** The colour of an icon without a circle. */
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  color,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[styles.button, isDisabled && styles.disabled]}>
      {tone ? (
        <IconCircle icon={icon} tone={tone} size={40} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.25},
});

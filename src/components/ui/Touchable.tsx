import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import type {HapticIntent} from '../../services/haptics/haptics';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** What VoiceOver reads in place of the children. */
  label: string;
  onPress(): void;
  haptic?: HapticIntent;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a required label, press feedback and a haptic. */
export function Touchable({
  label,
  onPress,
  haptic = 'press',
  style,
  pressedStyle = styles.pressed,
  ...props
}: TouchableProps): ReactElement {
  const {haptics} = useServices();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        haptics.playHaptic(haptic);
        onPress();
      }}
      style={({pressed}) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});

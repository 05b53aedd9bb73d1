import {type ReactElement, type ReactNode, useRef} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import type {HapticIntent} from '../../services/haptics/haptics';
import {recordTouch} from './doubleTapGuard';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn'
> {
  /** What VoiceOver reads in place of the children. */
  label: string;
  onPress(): void;
  haptic?: HapticIntent;
  /** Counts a double tap as two presses. By default it is one. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a required label, press feedback and a haptic. */
export function Touchable({
  label,
  onPress,
  haptic = 'press',
  isRepeatable = false,
  style,
  pressedStyle = styles.pressed,
  ...props
}: TouchableProps): ReactElement {
  const {haptics} = useServices();
  const isTouchIgnored = useRef(false);

  function startPress({nativeEvent}: GestureResponderEvent): void {
    const {pageX, pageY, timestamp: timeMs} = nativeEvent;
    const touch = {label, isRepeatable, pageX, pageY, timeMs};
    isTouchIgnored.current = recordTouch(touch).isIgnored;
  }

  function finishPress(): void {
    if (!isTouchIgnored.current) {
      haptics.playHaptic(haptic);
      onPress();
    }
    isTouchIgnored.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={startPress}
      onPress={finishPress}
      style={({pressed}) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});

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
  const isStrayTouch = useRef(false);

  function startPress({nativeEvent}: GestureResponderEvent): void {
    const {pageX, pageY, timestamp: timeMs} = nativeEvent;
    isStrayTouch.current = recordTouch({label, pageX, pageY, timeMs}).isStray;
  }

  function finishPress(): void {
    if (!isStrayTouch.current) {
      haptics.playHaptic(haptic);
      onPress();
    }
    isStrayTouch.current = false;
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

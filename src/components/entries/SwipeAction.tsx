import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {useTheme} from '../../contexts/ThemeContext';
import {radius} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const VISIBLE_WIDTH = 84;
const OVERLAP_WIDTH = 2 * radius.control;

/** offsetSign is the sign of the row's offset while it uncovers the action. */
const ACTIONS = {
  edit: {label: 'Edit', icon: 'edit-2', background: 'primary', offsetSign: 1},
  delete: {
    label: 'Delete',
    icon: 'trash-2',
    background: 'destructive',
    offsetSign: -1,
  },
} as const;

interface SwipeActionProps {
  kind: keyof typeof ACTIONS;
  rowOffsetX: SharedValue<number>;
  onPress(): void;
}

/** Hidden from VoiceOver, which gets the same actions from the row's rotor. */
export function SwipeAction({
  kind,
  rowOffsetX,
  onPress,
}: SwipeActionProps): ReactElement {
  const {colors} = useTheme();
  const {label, icon, background, offsetSign} = ACTIONS[kind];
  // A covered action would show through the row's anti-aliased corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: rowOffsetX.get() * offsetSign > 1 ? 1 : 0,
  }));
  return (
    <Animated.View style={visibilityStyle}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        label={label}
        onPress={onPress}
        style={[
          styles.action,
          styles[kind],
          {backgroundColor: colors[background]},
        ]}>
        <Icon name={icon} size={18} color="onPrimary" />
        <Text variant="captionStrong" color="onPrimary" isCompact>
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Extends under the row, to fill the gaps beside its rounded corners.
  action: {
    flex: 1,
    width: VISIBLE_WIDTH + OVERLAP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  edit: {marginRight: -OVERLAP_WIDTH, paddingRight: OVERLAP_WIDTH},
  delete: {marginLeft: -OVERLAP_WIDTH, paddingLeft: OVERLAP_WIDTH},
});

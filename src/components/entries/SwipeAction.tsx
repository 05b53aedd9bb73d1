import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const ACTIONS = {
  edit: {label: 'Edit', icon: 'edit-2', background: 'primary'},
  delete: {label: 'Delete', icon: 'trash-2', background: 'destructive'},
} as const;

interface SwipeActionProps {
  kind: keyof typeof ACTIONS;
  onPress(): void;
}

/** Hidden from VoiceOver, which gets the same actions from the row's rotor. */
export function SwipeAction({kind, onPress}: SwipeActionProps): ReactElement {
  const {colors} = useTheme();
  const {label, icon, background} = ACTIONS[kind];
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      label={label}
      onPress={onPress}
      style={[styles.action, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={18} color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary" isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {width: 84, alignItems: 'center', justifyContent: 'center', gap: 2},
});

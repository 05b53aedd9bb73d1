import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Touchable} from '../ui/Touchable';

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress(): void;
}

export function ShutterButton({
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label="Take photo"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
      pressedStyle={styles.pressed}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.onPrimary,
  },
  disc: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.onPrimary,
  },
  pressed: {transform: [{scale: 0.93}]},
  disabled: {opacity: 0.35},
}));

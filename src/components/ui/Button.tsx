import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'accentTint', foreground: 'accent'},
  destructive: {background: 'destructive', foreground: 'onPrimary'},
  text: {background: null, foreground: 'accent'},
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      pressedStyle={styles.pressed}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        isDisabled && styles.disabled,
      ]}>
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant="section"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1},
  pressed: {opacity: 0.8, transform: [{scale: 0.985}]},
  disabled: {opacity: 0.4},
});

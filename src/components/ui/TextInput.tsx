import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';
import {createThemedStyles, useTheme} from '../../contexts/ThemeContext';
import {fonts, maxFontScale, typography} from '../../styles/typography';
import {useFieldStyles} from './fieldStyles';

export interface TextInputProps extends Omit<
  NativeTextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
  /** What VoiceOver reads. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  isSmall?: boolean;
  onBlur?(): void;
}

export function TextInput({
  label,
  leading,
  trailing,
  hasError = false,
  isSmall = false,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const {colors, isDark} = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        isSmall && fieldStyles.smallBox,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
      ]}>
      {leading}
      <NativeTextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={
          isSmall ? maxFontScale.compact : maxFontScale.body
        }
        placeholderTextColor={colors.secondaryText}
        returnKeyType="done"
        selectionColor={colors.brand}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, isSmall && styles.smallInput]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  focusedBox: {
    borderColor: colors.brand,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
  invalidBox: {
    borderColor: colors.negative,
    boxShadow: `inset 0 0 0 1px ${colors.negative}`,
  },
  // A lineHeight would shift single-line text down on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  smallInput: {fontSize: typography.secondary.fontSize},
}));

import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../styles/colors';
import {
  maxFontScale,
  type TextVariant,
  typography,
} from '../../styles/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits text scaling where the layout cannot grow. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isCompact = typography[variant].fontSize >= typography.sheetTitle.fontSize,
  style,
  ...props
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={
        isCompact ? maxFontScale.compact : maxFontScale.body
      }
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}

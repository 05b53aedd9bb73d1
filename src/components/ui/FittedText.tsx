import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {maxFontScale, typography} from '../../styles/typography';
import {fitFontSize} from './fitFontSize';
import {Text, type TextProps} from './Text';

interface FittedTextProps extends TextProps {
  children: string;
}

/** A figure on one line. It takes its parent's width and shrinks to fit it. */
export function FittedText({
  variant = 'body',
  style,
  ...props
}: FittedTextProps): ReactElement {
  const {width, onLayout} = useLayoutSize();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    maxFontScale.compact,
  );
  const fontSize = fitFontSize(
    props.children,
    width / fontScale,
    typography[variant].fontSize,
  );
  return (
    <View onLayout={onLayout} style={styles.container}>
      <Text
        variant={variant}
        isCompact
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.text, {fontSize}, style]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch'},
  text: {fontVariant: ['tabular-nums']},
});

import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {FittedText} from '../ui/FittedText';
import {Text, type TextProps} from '../ui/Text';

export interface FigureProps extends Pick<TextProps, 'align' | 'color'> {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

/** A large value under its label. VoiceOver reads the two together. */
export function Figure({
  label,
  value,
  align,
  color,
  style,
}: FigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={style}>
      <Text variant="secondary" color="secondaryText" align={align} isCompact>
        {label}
      </Text>
      <FittedText
        variant="figure"
        color={color}
        align={align}
        style={styles.value}>
        {value}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: {letterSpacing: -0.8},
});

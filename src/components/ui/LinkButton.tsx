import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface LinkButtonProps {
  text: string;
  /** For VoiceOver, when text alone does not say where the link leads. */
  label?: string;
  onPress(): void;
}

/** Accent text with a full touch target that takes no extra room in the layout. */
export function LinkButton({
  text,
  label = text,
  onPress,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Text variant="label" color="accent">
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {minWidth: MIN_TOUCH_SIZE, margin: -spacing.md, padding: spacing.md},
});

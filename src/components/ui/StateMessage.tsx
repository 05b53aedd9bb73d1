import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import type {Tone} from '../../styles/tones';
import {Button, type ButtonProps} from './Button';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

export interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown between the message and the actions. */
  children?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** The card for an empty, error, offline or locked state. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  children,
  action,
  secondaryAction,
}: StateMessageProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <Text variant="sheetTitle" align="center" role="heading">
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {children}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: spacing.xl},
  texts: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
});

import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {Keyboard, ScrollView, useWindowDimensions, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {AutoFocusView} from './AutoFocusView';
import {Button, type ButtonProps} from './Button';
import {useDialogRegistration} from './DialogHost';
import {Text} from './Text';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  action?: ButtonProps;
  dismissLabel?: string;
  /** Without it the dialog cannot be closed. */
  onDismiss?(): void;
}

/**
 * A question or a small picker, open for as long as it is mounted. children see
 * only the contexts above DialogHost.
 */
export function Dialog({
  title,
  message,
  children,
  action,
  dismissLabel = 'Cancel',
  onDismiss,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const {isCovered} = useDialogRegistration();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, Paper would resolve a percentage against the dialog's own height.
  const maxHeight = height - insets.top - insets.bottom - 2 * spacing.md;
  const isDismissOnly = !action && !children;
  // Paper fades a dialog in only when `visible` changes after mounting.
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => setIsVisible(true), []);

  useEffect(() => {
    Keyboard.dismiss();
    // The navigator refocuses a text input after a blocked back swipe.
    const subscription = Keyboard.addListener('keyboardWillShow', () =>
      Keyboard.dismiss(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <PaperDialog
        visible={isVisible}
        onDismiss={onDismiss}
        style={[styles.dialog, {maxHeight}]}>
        <View
          role="dialog"
          aria-modal
          aria-hidden={isCovered}
          aria-label={title}
          style={styles.frame}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <AutoFocusView style={styles.texts}>
              <Text variant="sheetTitle" align="center" role="heading">
                {title}
              </Text>
              {message !== undefined && (
                <Text variant="secondary" color="secondaryText" align="center">
                  {message}
                </Text>
              )}
            </AutoFocusView>
            {children}
          </ScrollView>
          <View
            style={[
              styles.actions,
              isDismissOnly && styles.dismissOnlyActions,
            ]}>
            {action && <Button {...action} />}
            {onDismiss && (
              <Button
                variant={isDismissOnly ? 'secondary' : 'text'}
                label={dismissLabel}
                onPress={onDismiss}
              />
            )}
          </View>
        </View>
      </PaperDialog>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    marginHorizontal: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  frame: {flexShrink: 1, marginTop: 0},
  content: {gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xxl},
  texts: {gap: spacing.sm},
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  dismissOnlyActions: {paddingBottom: spacing.xl},
}));

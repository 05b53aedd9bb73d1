import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {GUTTER, MIN_TOUCH_SIZE, radius, spacing} from '../../styles/layout';
import {AutoFocusView} from './AutoFocusView';

interface SheetProps {
  leading: ReactNode;
  title: ReactNode;
  trailing?: ReactNode;
  /** Scrolls when the sheet is taller than the screen. */
  children: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

/** The content of a route in the navigator's sheet group, which animates it. */
export function Sheet({
  leading,
  title,
  trailing,
  children,
  footer,
  onClose,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may cover that padding.
      keyboardVerticalOffset={spacing.md - paddingBottom}
      style={styles.container}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[styles.backdrop, {minHeight: insets.top + spacing.sm}]}
      />
      <View
        // The escape gesture skips a view whose children are flattened out of it.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, {paddingBottom}]}>
        <View style={styles.grabber} />
        <View style={styles.header}>
          <View style={styles.headerSide}>{leading}</View>
          <AutoFocusView style={styles.title}>{title}</AutoFocusView>
          <View style={styles.headerSide}>{trailing}</View>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1},
  backdrop: {flex: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  headerSide: {width: MIN_TOUCH_SIZE},
  title: {flex: 1, alignItems: 'center'},
  content: {gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.sm},
  footer: {gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.md},
}));

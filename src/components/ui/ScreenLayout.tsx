import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {GUTTER, spacing} from '../../styles/layout';
import {BottomBar} from './BottomBar';

export interface ScreenLayoutProps {
  header: ReactNode;
  /** Stays at the bottom, above the home indicator. */
  footer?: ReactNode;
  /** A ScrollBody or a virtualised list. */
  children: ReactNode;
  /** Called by VoiceOver's escape gesture. */
  onBack?(): void;
}

export function ScreenLayout({
  header,
  footer,
  children,
  onBack,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onBack}
      style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {Boolean(footer) && (
        <BottomBar
          style={[
            styles.footer,
            {paddingBottom: Math.max(insets.bottom, spacing.lg)},
          ]}>
          {footer}
        </BottomBar>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));

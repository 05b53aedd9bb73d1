import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, spacing} from '../../styles/layout';

interface ScrollBodyProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  /**
   * Keeps children clear of the keyboard. It is off by default because a number
   * pad also scrolls every adjusting view on the screens below its own.
   */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** A screen's scrolling column, clear of the home indicator. */
export function ScrollBody({
  ref,
  avoidsKeyboard = false,
  children,
}: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets={avoidsKeyboard}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + spacing.xxl},
      ]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.lg},
});

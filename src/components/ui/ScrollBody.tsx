import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, spacing} from '../../styles/layout';

interface ScrollBodyProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

/** A screen's scrolling column, clear of the home indicator and the keyboard. */
export function ScrollBody({ref, children}: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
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

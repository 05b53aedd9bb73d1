import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface CoverableViewProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Fills its parent, and hides children from VoiceOver while something covers them. */
export function CoverableView({
  isCovered,
  children,
}: CoverableViewProps): ReactElement {
  // If this view were flattened, hiding it would move every native child.
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});

import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  /** Shown at the right edge. */
  accessory?: ReactNode;
}

export function SectionHeader({
  title,
  accessory,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});

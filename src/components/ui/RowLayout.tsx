import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {spacing} from '../../styles/layout';
import {Text} from './Text';

interface RowLayoutProps {
  /** A 36 pt circle. */
  leading: ReactNode;
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  /** Cuts the title and the description to one line each. */
  isSingleLine?: boolean;
  /** Shown at the right edge. */
  children?: ReactNode;
}

/** The inside of every list row. */
export function RowLayout({
  leading,
  title,
  description,
  descriptionColor = 'secondaryText',
  isSingleLine = false,
  children,
}: RowLayoutProps): ReactElement {
  const numberOfLines = isSingleLine ? 1 : undefined;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {description !== undefined && (
          <Text
            variant="caption"
            color={descriptionColor}
            numberOfLines={numberOfLines}>
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
  texts: {flex: 1, gap: 1, marginLeft: 6, paddingVertical: spacing.md},
});

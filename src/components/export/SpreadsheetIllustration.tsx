import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Text} from '../ui/Text';

const COLUMN_TITLES = ['Date', 'Category', 'Amount'];

const CELL_WIDTHS = [
  ['75%', '55%', '50%'],
  ['75%', '85%', '65%'],
  ['75%', '65%', '40%'],
] as const;

export function SpreadsheetIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.table}>
      <View style={[styles.row, styles.headerRow]}>
        {COLUMN_TITLES.map(title => (
          <View key={title} style={styles.cell}>
            <Text variant="captionStrong" color="accent" isCompact>
              {title}
            </Text>
          </View>
        ))}
      </View>
      {CELL_WIDTHS.map((widths, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.bodyRow]}>
          {widths.map((width, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <View style={[styles.value, {width}]} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    marginBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  row: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  headerRow: {paddingVertical: spacing.sm, backgroundColor: colors.accentTint},
  bodyRow: {borderTopWidth: 1, borderTopColor: colors.border},
  cell: {flex: 1},
  value: {
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
}));

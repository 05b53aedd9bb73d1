import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import {sumBy} from '../../domain/sumBy';
import {AmountText} from './AmountText';
import {Text} from './Text';

interface Stat {
  label: string;
  amountMinor: number;
  /** Replaces the formatted amount, for a figure that is animated. */
  liveValue?: ReactNode;
}

/** The most characters that the columns hold on a 375 pt screen. */
const MAX_ROW_LENGTH = 28;

function getColumnAlignment(
  index: number,
  columnCount: number,
): ViewStyle['alignItems'] {
  if (index === 0) {
    return 'flex-start';
  }
  return index === columnCount - 1 ? 'flex-end' : 'center';
}

interface StatRowProps {
  stats: [Stat, Stat] | [Stat, Stat, Stat];
}

/** Labelled amounts in a HeaderCard: side by side, or stacked when long. */
export function StatRow({stats}: StatRowProps): ReactElement {
  const format = useAmountFormat();
  const {fontScale} = useWindowDimensions();
  const texts = stats.map(stat => formatAmount(stat.amountMinor, format));
  const isStacked =
    sumBy(texts, text => text.length) * fontScale > MAX_ROW_LENGTH;
  return (
    <View style={!isStacked && styles.row}>
      {stats.map(({label, amountMinor, liveValue}, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${texts[index]}`}
          style={
            isStacked
              ? styles.row
              : {alignItems: getColumnAlignment(index, stats.length)}
          }>
          <Text variant="caption" color="headerLabel" isCompact>
            {label}
          </Text>
          {liveValue ?? (
            <AmountText
              variant="bodyMedium"
              amountMinor={amountMinor}
              isOnHeader
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import {sumBy} from '../../domain/sumBy';
import {AmountText} from './AmountText';
import {Text} from './Text';

export interface Stat {
  label: string;
  amountMinor: number;
  /** Replaces the formatted amount, for a figure that is animated. */
  liveValue?: ReactNode;
}

/** The most characters that three columns hold on a 375 pt screen. */
const MAX_ROW_LENGTH = 28;
const COLUMN_ALIGNMENTS = ['flex-start', 'center', 'flex-end'] as const;

/** Three labelled amounts in a HeaderCard: side by side, or stacked when long. */
export function StatRow({stats}: {stats: [Stat, Stat, Stat]}): ReactElement {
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
            isStacked ? styles.row : {alignItems: COLUMN_ALIGNMENTS[index]}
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

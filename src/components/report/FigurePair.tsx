import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import {Text} from '../ui/Text';
import {Figure, type FigureProps} from './Figure';

/** A longer amount would shrink far below the size of the percentage beside it. */
const MAX_SIDE_AMOUNT_LENGTH = 12;

interface FigurePairProps {
  amount: Pick<FigureProps, 'label' | 'value' | 'color'>;
  percentage?: Pick<FigureProps, 'label' | 'value'>;
}

/** An amount with a percentage beside it, or under it when the amount is long. */
export function FigurePair({
  amount,
  percentage,
}: FigurePairProps): ReactElement {
  if (amount.value.length <= MAX_SIDE_AMOUNT_LENGTH) {
    return (
      <View style={styles.row}>
        <Figure {...amount} style={styles.amount} />
        {percentage && (
          <Figure {...percentage} align="right" style={styles.percentage} />
        )}
      </View>
    );
  }
  return (
    <View>
      <Figure {...amount} />
      {percentage && (
        <Text variant="secondary" color="secondaryText" isCompact>
          {percentage.label}{' '}
          <Text variant="labelStrong" isCompact>
            {percentage.value}
          </Text>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  amount: {flex: 1},
  percentage: {width: 112},
});

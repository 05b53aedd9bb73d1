import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import type {DaySummary} from '../../domain/reports/daySummary';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {calculateIncomeMix} from '../../domain/reports/mix';
import {spacing} from '../../styles/layout';
import {IconCircle} from '../ui/IconCircle';
import {ListGroup} from '../ui/ListGroup';
import {RowAmount} from '../ui/RowAmount';
import {RowLayout} from '../ui/RowLayout';
import {Touchable} from '../ui/Touchable';

interface DayAccrualsProps {
  /** Covers only day. */
  aggregate: LedgerAggregate;
  day: DaySummary;
  onOpenFixedCosts(): void;
}

/** The amounts that count towards a day without being entries. */
export function DayAccruals({
  aggregate,
  day,
  onOpenFixedCosts,
}: DayAccrualsProps): ReactElement | null {
  const format = useAmountFormat();
  const earnings = calculateIncomeMix(aggregate).filter(slice =>
    aggregate.incomeSources.some(source => source.id === slice.id),
  );
  if (earnings.length === 0 && day.fixedCostMinor === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <ListGroup title="Counted automatically">
        {earnings.map(({id, label, amountMinor}) => (
          <View
            key={id}
            accessible
            role="group"
            aria-label={`${label}, ${formatSignedAmount(amountMinor, format)}`}>
            <RowLayout
              leading={<IconCircle icon="briefcase" />}
              title={label}
              description={
                day.status === 'inProgress' ? 'By midnight' : 'Earned this day'
              }
              isSingleLine>
              <RowAmount amountMinor={amountMinor} />
            </RowLayout>
          </View>
        ))}
        {day.fixedCostMinor > 0 && (
          <Touchable
            label={`Fixed costs, ${formatSignedAmount(-day.fixedCostMinor, format)}`}
            onPress={onOpenFixedCosts}>
            <RowLayout
              leading={<IconCircle icon="repeat" />}
              title="Fixed costs"
              description="This day’s share"
              isSingleLine>
              <RowAmount amountMinor={-day.fixedCostMinor} />
            </RowLayout>
          </Touchable>
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: spacing.lg},
});

import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {findCategory} from '../../domain/entries/category';
import {getSignedAmount} from '../../domain/entries/entry';
import type {HomeSummary} from '../../domain/reports/homeSummary';
import {spacing} from '../../styles/layout';
import {EntryChip} from './EntryChip';
import type {HomeActions} from './homeActions';

const MAX_CHIP_COUNT = 6;

interface EntryChipsProps {
  summary: HomeSummary;
  actions: HomeActions;
}

/** Today's newest entries and its share of fixed costs, under the bar. */
export function EntryChips({
  summary,
  actions,
}: EntryChipsProps): ReactElement | null {
  const {entries, fixedCostMinor, todayLedger} = summary;
  const [initialIds] = useState(() => new Set(entries.map(entry => entry.id)));
  if (entries.length === 0 && fixedCostMinor === 0) {
    return null;
  }

  return (
    <View style={styles.chips}>
      {entries.slice(0, MAX_CHIP_COUNT).map(entry => {
        const category = findCategory(todayLedger.categories, entry.categoryId);
        return (
          category && (
            <EntryChip
              key={entry.id}
              icon={category.icon}
              name={category.name}
              amountMinor={getSignedAmount(entry)}
              isNew={!initialIds.has(entry.id)}
              onPress={() => actions.onEditEntry(entry)}
            />
          )
        );
      })}
      {fixedCostMinor > 0 && (
        <EntryChip
          icon="repeat-outline"
          name="Fixed costs"
          amountMinor={-fixedCostMinor}
          onPress={actions.onOpenFixedCosts}
        />
      )}
      {entries.length > MAX_CHIP_COUNT && (
        <EntryChip
          icon="list-outline"
          name={`${entries.length - MAX_CHIP_COUNT} more`}
          onPress={() => actions.onOpenDay(todayLedger.today)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

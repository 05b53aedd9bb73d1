import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {findCategory} from '../../domain/entries/category';
import {getSignedAmount} from '../../domain/entries/entry';
import type {HomeSummary} from '../../domain/reports/homeSummary';
import {spacing} from '../../styles/layout';
import {EntryChip} from './EntryChip';
import type {HomeActions} from './homeActions';

interface EntryChipsProps {
  summary: HomeSummary;
  actions: HomeActions;
}

/** Today's newest entries and its share of fixed costs, under the bar. */
export function EntryChips({
  summary,
  actions,
}: EntryChipsProps): ReactElement | null {
  const {latestEntries, entryCount, fixedCostMinor, todayAggregate} = summary;
  const [initialIds] = useState(
    () => new Set(latestEntries.map(entry => entry.id)),
  );
  if (entryCount === 0 && fixedCostMinor === 0) {
    return null;
  }

  return (
    <View style={styles.chips}>
      {latestEntries.map(entry => {
        const category = findCategory(
          todayAggregate.categories,
          entry.categoryId,
        );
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
      {entryCount > latestEntries.length && (
        <EntryChip
          icon="list-outline"
          name={`${entryCount - latestEntries.length} more`}
          onPress={() => actions.onOpenDay(todayAggregate.today)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

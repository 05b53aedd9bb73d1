import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LedgerAggregate} from '../../domain/reports/ledgerAggregate';
import {spacing} from '../../styles/layout';
import {type Loadable, LoadableView} from '../ui/LoadableView';

interface SegmentLayoutProps {
  /** Stays usable while aggregate loads or fails. */
  picker: ReactNode;
  aggregate: Loadable<LedgerAggregate>;
  children(aggregate: LedgerAggregate): ReactNode;
}

/** One segment of the Report tab: a period picker above that period's cards. */
export function SegmentLayout({
  picker,
  aggregate,
  children,
}: SegmentLayoutProps): ReactElement {
  return (
    <>
      <View style={styles.picker}>{picker}</View>
      <LoadableView loadable={aggregate}>{children}</LoadableView>
    </>
  );
}

const styles = StyleSheet.create({
  // The picker's touch targets extend into the gutter and the gaps.
  picker: {marginHorizontal: -spacing.md, marginVertical: -spacing.sm},
});

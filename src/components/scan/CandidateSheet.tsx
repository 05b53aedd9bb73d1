import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import type {AmountCandidate} from '../../domain/receipts/findAmountCandidates';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/layout';
import {Button} from '../ui/Button';
import {IconButton} from '../ui/IconButton';
import {LinkButton} from '../ui/LinkButton';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {CandidateRow} from './CandidateRow';
import {SheetPresenter} from './SheetPresenter';

/** With the total, these are the five amounts that nearly always hold the right one. */
const COLLAPSED_ROW_COUNT = 4;

interface CandidateSheetProps {
  total: AmountCandidate;
  otherCandidates: readonly AmountCandidate[];
  onSelectAmount(amountMinor: number): void;
  onScanAgain(): void;
  onClose(): void;
}

export function CandidateSheet({
  total,
  otherCandidates,
  onSelectAmount,
  onScanAgain,
  onClose,
}: CandidateSheetProps): ReactElement {
  const totalText = formatAmount(total.amountMinor, useAmountFormat());
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCandidates = isExpanded
    ? otherCandidates
    : otherCandidates.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = otherCandidates.length - visibleCandidates.length;
  useAnnouncement(`Found ${totalText}`);

  return (
    <SheetPresenter
      onDismissed={onScanAgain}
      renderSheet={dismissSheet => (
        <Sheet
          leading={<IconButton icon="x" label="Close" onPress={onClose} />}
          title={
            <Text variant="sheetTitle" role="heading">
              Choose the amount
            </Text>
          }
          trailing={
            <IconButton
              icon="camera"
              label="Scan again"
              tone="accent"
              onPress={dismissSheet}
            />
          }
          footer={
            <Button
              label={`Use ${totalText}`}
              onPress={() => onSelectAmount(total.amountMinor)}
            />
          }
          onClose={dismissSheet}>
          <View role="radiogroup" aria-label="Amounts" style={styles.list}>
            <CandidateRow
              candidate={total}
              isPreselected
              onSelectAmount={onSelectAmount}
            />
            {otherCandidates.length > 0 && (
              <Text
                variant="label"
                color="secondaryText"
                style={styles.subheading}>
                Also on this receipt
              </Text>
            )}
            {visibleCandidates.map(candidate => (
              <CandidateRow
                key={candidate.amountMinor}
                candidate={candidate}
                onSelectAmount={onSelectAmount}
              />
            ))}
          </View>
          {hiddenCount > 0 && (
            <View style={styles.moreRow}>
              <LinkButton
                text={`Show ${hiddenCount} more`}
                onPress={() => setIsExpanded(true)}
              />
            </View>
          )}
        </Sheet>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  subheading: {marginTop: spacing.sm},
  moreRow: {alignItems: 'center', paddingBottom: spacing.md},
});

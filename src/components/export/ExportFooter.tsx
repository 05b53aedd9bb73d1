import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {formatEntryCount} from '../../domain/formatCount';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';

export interface ExportFooterProps {
  entryCount: number;
  isExporting: boolean;
  exportedCount: number;
  hasFailed: boolean;
  onExport(): void;
  onCancel(): void;
}

export function ExportFooter({
  entryCount,
  isExporting,
  exportedCount,
  hasFailed,
  onExport,
  onCancel,
}: ExportFooterProps): ReactElement {
  if (isExporting) {
    return (
      <>
        <Text
          variant="secondary"
          color="secondaryText"
          align="center"
          style={styles.count}>
          {exportedCount.toLocaleString()} of {formatEntryCount(entryCount)}
        </Text>
        <ProgressBar
          label="Export progress"
          ratio={exportedCount / entryCount}
        />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </>
    );
  }
  return (
    <>
      {hasFailed && (
        <Notice
          tone="negative"
          message="Couldn’t create the file. Check that your iPhone has free storage, then try again."
        />
      )}
      <Button
        label={hasFailed ? 'Retry' : 'Export and share'}
        icon={hasFailed ? 'refresh-cw' : 'share'}
        isDisabled={entryCount === 0}
        onPress={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: {fontVariant: ['tabular-nums']},
});

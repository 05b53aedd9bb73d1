import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import type {BackupIdentity} from '../../domain/backup/backupFile';
import {UNDO_RETENTION_DAYS} from '../../domain/backup/rotation';
import {formatCount, formatEntryCount} from '../../domain/formatCount';
import {radius, spacing} from '../../styles/layout';
import {Dialog} from '../ui/Dialog';
import {FittedText} from '../ui/FittedText';
import {Icon} from '../ui/Icon';
import {Notice} from '../ui/Notice';
import {Text} from '../ui/Text';
import {useFormatBackupTime} from './useFormatBackupTime';

const TEXTS = {
  replace: {
    title: 'Restore this backup?',
    message: `It replaces all your Greenby data on this iPhone. You can undo this for ${UNDO_RETENTION_DAYS} days.`,
    action: {label: 'Replace and restore', variant: 'destructive'},
  },
  firstRestore: {
    title: 'Restore this backup?',
    message:
      'Your entries, categories, income and fixed costs will be copied to this iPhone.',
    action: {label: 'Restore and start', variant: 'primary'},
  },
  undo: {
    title: 'Undo the restore?',
    message: 'Changes made since the restore will be lost.',
    action: {label: 'Bring back earlier data', variant: 'destructive'},
  },
} as const;

interface EntryCountProps {
  label: string;
  count: number;
}

function EntryCount({label, count}: EntryCountProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatEntryCount(count)}`}
      style={styles.tile}>
      <Text
        variant="captionMedium"
        color="secondaryText"
        align="center"
        isCompact>
        {label}
      </Text>
      <FittedText variant="title" align="center">
        {count.toLocaleString()}
      </FittedText>
      <Text variant="caption" color="secondaryText" align="center" isCompact>
        {count === 1 ? 'entry' : 'entries'}
      </Text>
    </View>
  );
}

interface RestoreConfirmationDialogProps {
  source: BackupIdentity;
  currentEntryCount: number;
  restoredEntryCount: number;
  /** False during onboarding, when the phone has no data to replace. */
  isReplacingData: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function RestoreConfirmationDialog({
  source,
  currentEntryCount,
  restoredEntryCount,
  isReplacingData,
  onConfirm,
  onDismiss,
}: RestoreConfirmationDialogProps): ReactElement {
  const styles = useStyles();
  const formatBackupTime = useFormatBackupTime();
  const restoreTexts = isReplacingData ? TEXTS.replace : TEXTS.firstRestore;
  const {title, message, action} =
    source.kind === 'undo' ? TEXTS.undo : restoreTexts;
  const removedCount = currentEntryCount - restoredEntryCount;
  return (
    <Dialog
      title={title}
      message={message}
      action={{...action, onPress: onConfirm}}
      onDismiss={onDismiss}>
      <View style={styles.comparison}>
        <EntryCount label="This iPhone now" count={currentEntryCount} />
        <View style={styles.arrow}>
          <Icon name="arrow-right" size={18} color="secondaryText" />
        </View>
        <EntryCount
          label={formatBackupTime(source.createdAt)}
          count={restoredEntryCount}
        />
      </View>
      {removedCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          message={`You’ll have ${formatCount(removedCount, 'fewer entry', 'fewer entries')}.`}
        />
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  comparison: {flexDirection: 'row', gap: spacing.sm},
  arrow: {justifyContent: 'center'},
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
}));

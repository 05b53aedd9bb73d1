import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import {FittedText} from '../ui/FittedText';
import {HeaderCard} from '../ui/HeaderCard';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import type {BackupListing} from './BackupFileList';
import {useFormatBackupTime} from './useFormatBackupTime';

const STATUSES = {
  none: {icon: 'smartphone', text: 'No backup from this iPhone'},
  otherInstallation: {icon: 'cloud', text: 'From another iPhone or install'},
  unconfirmed: {icon: 'cloud', text: 'Waiting for iCloud to confirm'},
  missing: {icon: 'cloud', text: 'Not listed in iCloud yet'},
  uploaded: {icon: 'check-circle', text: 'Safe in your iCloud'},
  pending: {icon: 'upload-cloud', text: 'On this iPhone, waiting to upload'},
  quotaExceeded: {icon: 'alert-circle', text: 'Only on this iPhone'},
  failed: {icon: 'alert-circle', text: 'Only on this iPhone'},
} as const;

interface LastBackupCardProps {
  lastBackupAt: number | null;
  listing: BackupListing;
}

function getStatusName({
  lastBackupAt,
  listing: {files},
}: LastBackupCardProps): keyof typeof STATUSES {
  if (lastBackupAt === null) {
    return files?.length ? 'otherInstallation' : 'none';
  }
  if (!files) {
    return 'unconfirmed';
  }
  return (
    files.find(file => file.createdAt === lastBackupAt)?.uploadState ??
    'missing'
  );
}

function getFallbackText({files, errorCode}: BackupListing): string {
  if (files) {
    return 'None yet';
  }
  return errorCode === null ? 'Checking…' : 'Couldn’t check';
}

/** Calls a backup safe only after iCloud has confirmed its upload. */
export function LastBackupCard(props: LastBackupCardProps): ReactElement {
  const formatBackupTime = useFormatBackupTime();
  const {lastBackupAt, listing} = props;
  const {icon, text} = STATUSES[getStatusName(props)];
  const backupAt = lastBackupAt ?? listing.files?.[0]?.createdAt;
  const timeText =
    backupAt === undefined
      ? getFallbackText(listing)
      : formatBackupTime(backupAt);
  return (
    <HeaderCard>
      <View
        accessible
        role="group"
        aria-label={`Last backup: ${timeText}. ${text}`}
        style={styles.content}>
        <Text variant="overline" color="headerLabel" isCompact>
          Last backup
        </Text>
        <FittedText variant="figure" color="onPrimary">
          {timeText}
        </FittedText>
        <View style={styles.status}>
          <Icon name={icon} size={16} color="headerLabel" />
          <Text
            variant="label"
            color="headerLabel"
            isCompact
            style={styles.statusText}>
            {text}
          </Text>
        </View>
      </View>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingVertical: 2},
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  statusText: {flex: 1},
});

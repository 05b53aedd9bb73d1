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
  none: {icon: 'smartphone', text: 'This iPhone isn’t backed up yet'},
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
    return 'none';
  }
  if (!files) {
    return 'unconfirmed';
  }
  return (
    files.find(file => file.createdAt === lastBackupAt)?.uploadState ??
    'missing'
  );
}

/** Calls a backup safe only after iCloud has confirmed its upload. */
export function LastBackupCard(props: LastBackupCardProps): ReactElement {
  const formatBackupTime = useFormatBackupTime();
  const {lastBackupAt, listing} = props;
  const {icon, text} = STATUSES[getStatusName(props)];
  const backupAt = lastBackupAt ?? listing.files?.[0]?.createdAt;
  const isLoading = !listing.files && listing.errorCode === null;
  const fallbackText = isLoading ? 'Checking…' : 'None yet';
  const timeText =
    backupAt === undefined ? fallbackText : formatBackupTime(backupAt);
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

import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import type {BackupFile} from '../../domain/backup/backupFile';
import {formatFileSize} from '../../domain/backup/formatFileSize';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {maxFontScale} from '../../styles/typography';
import {Icon} from '../ui/Icon';
import {IconCircle} from '../ui/IconCircle';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {useFormatBackupTime} from './useFormatBackupTime';

/** Grows with the text size, which moves the actions onto their own line. */
const MIN_TEXT_WIDTH = 120;

const UPLOAD_STATES = {
  uploaded: {text: 'In iCloud', icon: 'cloud', tone: 'accent'},
  pending: {text: 'Waiting to upload', icon: 'upload-cloud', tone: 'neutral'},
  quotaExceeded: {text: 'Not uploaded', icon: 'cloud-off', tone: 'warning'},
  failed: {text: 'Not uploaded', icon: 'cloud-off', tone: 'warning'},
} as const;

interface BackupFileRowProps {
  file: BackupFile;
  onRestore(): void;
  onDelete?(): void;
}

export function BackupFileRow({
  file,
  onRestore,
  onDelete,
}: BackupFileRowProps): ReactElement {
  const {decimalSeparator} = useRegion();
  const formatBackupTime = useFormatBackupTime();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    maxFontScale.body,
  );
  const {text: uploadText, icon, tone} = UPLOAD_STATES[file.uploadState];
  const timeText = formatBackupTime(file.createdAt);
  const kindText = file.kind === 'auto' ? 'Automatic' : 'Manual';
  const detailText =
    file.sizeBytes === null
      ? kindText
      : `${kindText} · ${formatFileSize(file.sizeBytes, decimalSeparator)}`;
  const stateText = file.isDownloaded
    ? uploadText
    : `${uploadText}, not downloaded`;
  // The icon alone marks a synced file, so that the other states stand out.
  const isSynced = file.uploadState === 'uploaded' && file.isDownloaded;

  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View
        accessible
        role="group"
        aria-label={`${timeText}, ${detailText}, ${stateText}`}
        style={[styles.texts, {minWidth: MIN_TEXT_WIDTH * fontScale}]}>
        <Text variant="bodyMedium">{timeText}</Text>
        <Text variant="caption" color="secondaryText">
          {detailText}
        </Text>
        {!isSynced && <Text variant="captionMedium">{stateText}</Text>}
      </View>
      <View style={styles.actions}>
        <Touchable
          label={`Restore backup from ${timeText}`}
          onPress={onRestore}
          style={styles.action}>
          <Text variant="labelStrong" color="accent">
            Restore
          </Text>
        </Touchable>
        {onDelete && (
          <Touchable
            label={`Delete backup from ${timeText}`}
            onPress={onDelete}
            style={styles.action}>
            <Icon name="trash-2" size={18} color="secondaryText" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1, gap: 1, marginLeft: 14},
  actions: {flexDirection: 'row', marginLeft: 'auto'},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});

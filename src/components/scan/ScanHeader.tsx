import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';

interface ScanHeaderProps {
  /** The sheet that covers it has its own Close button. */
  isCovered: boolean;
  onClose(): void;
}

export function ScanHeader({
  isCovered,
  onClose,
}: ScanHeaderProps): ReactElement {
  return (
    <View style={[styles.header, isCovered && styles.covered]}>
      <IconButton
        icon="x"
        label="Close"
        tone="header"
        isDisabled={isCovered}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <Text variant="sheetTitle" role="heading">
          Scan a receipt
        </Text>
        <View style={styles.privacyRow}>
          <Icon name="lock" size={11} color="headerSecondaryText" />
          <Text variant="caption" color="headerSecondaryText" isCompact>
            Read on your iPhone, never kept
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // Above the framing guide's scrim.
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  covered: {opacity: 0},
  titles: {flex: 1, alignItems: 'center', gap: 2, marginRight: MIN_TOUCH_SIZE},
  privacyRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/layout';
import {Text} from '../ui/Text';
import {ScanFailureNotice} from './ScanFailureNotice';
import type {ScanState} from './scanState';

function ScanProgress({message}: {message: string}): ReactElement {
  const {colors} = useTheme();
  useAnnouncement(message);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      style={styles.progress}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** The line under the framing guide: a hint, the progress or the last failure. */
export function ScanStatus({scan}: {scan: ScanState}): ReactElement | null {
  if (scan.status === 'found') {
    return null;
  }
  if (scan.status !== 'idle') {
    const isPicking = scan.status === 'acquiring' && scan.source === 'library';
    return (
      <ScanProgress
        message={isPicking ? 'Waiting for your photo…' : 'Reading the receipt…'}
      />
    );
  }
  if (scan.failure) {
    return <ScanFailureNotice failure={scan.failure} />;
  }
  return (
    <Text variant="label" align="center">
      Keep the total inside the frame
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: {flexShrink: 1},
});

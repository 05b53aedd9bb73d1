import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {GUTTER, radius, spacing} from '../../styles/layout';
import {GuideCorners} from './GuideCorners';
import {ReceiptIllustration} from './ReceiptIllustration';
import {ScanLine} from './ScanLine';
import {isLibraryScan, isScanInProgress, type ScanState} from './scanState';

/** Exceeds the distance from the guide to any corner of the screen. */
const SCRIM_SPREAD = 600;

/** A clear window on the preview. Its shadow dims the rest of the screen. */
export function FramingGuide({scan}: {scan: ScanState}): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.guide}>
      {isLibraryScan(scan) && <ReceiptIllustration width={160} />}
      {isScanInProgress(scan) && !isMotionReduced && <ScanLine />}
      <GuideCorners color={scan.status === 'idle' ? 'onPrimary' : 'accent'} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xl,
    marginHorizontal: 2 * GUTTER,
    borderRadius: radius.sheet,
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${colors.viewfinderScrim}`,
    pointerEvents: 'none',
  },
}));

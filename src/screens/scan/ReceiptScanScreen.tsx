import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  type CameraAccess,
  CameraAccessMessage,
} from '../../components/scan/CameraAccessMessage';
import {CandidateSheet} from '../../components/scan/CandidateSheet';
import {ScanHeader} from '../../components/scan/ScanHeader';
import {isLibraryScan} from '../../components/scan/scanState';
import {
  Viewfinder,
  type ViewfinderProps,
} from '../../components/scan/Viewfinder';
import {ThemeContext} from '../../contexts/ThemeContext';
import {spacing} from '../../styles/layout';
import {darkTheme} from '../../styles/theme';

interface ReceiptScanScreenProps extends ViewfinderProps {
  cameraAccess: CameraAccess;
  /** Mounted only while cameraAccess is authorized. */
  cameraPreview: ReactNode;
  onRequestPermission(): void;
  onOpenSettings(): void;
  onSelectAmount(amountMinor: number): void;
  onScanAgain(): void;
  onClose(): void;
}

/** Dark in both themes, like the Camera app. Only the sheet follows the theme. */
export function ReceiptScanScreen({
  cameraAccess,
  cameraPreview,
  onRequestPermission,
  onOpenSettings,
  onSelectAmount,
  onScanAgain,
  onClose,
  ...viewfinderProps
}: ReceiptScanScreenProps): ReactElement {
  const {scan, onPickPhoto} = viewfinderProps;
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Receipt scan"
      style={styles.screen}>
      {cameraAccess === 'authorized' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            isLibraryScan(scan) && styles.hiddenPreview,
          ]}>
          {cameraPreview}
        </View>
      )}
      <ThemeContext value={darkTheme}>
        <View
          aria-hidden={scan.status === 'found'}
          onAccessibilityEscape={onClose}
          style={[
            styles.overlay,
            {
              paddingTop: insets.top + spacing.sm,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
            },
          ]}>
          <ScanHeader isCovered={scan.status === 'found'} onClose={onClose} />
          {cameraAccess !== 'authorized' && scan.status === 'idle' ? (
            <CameraAccessMessage
              cameraAccess={cameraAccess}
              failure={scan.failure}
              onRequestPermission={onRequestPermission}
              onOpenSettings={onOpenSettings}
              onPickPhoto={onPickPhoto}
              onTypeAmount={onClose}
            />
          ) : (
            <Viewfinder {...viewfinderProps} />
          )}
        </View>
      </ThemeContext>
      {scan.status === 'found' && (
        <CandidateSheet
          total={scan.total}
          otherCandidates={scan.otherCandidates}
          onSelectAmount={onSelectAmount}
          onScanAgain={onScanAgain}
          onClose={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.background,
  },
  hiddenPreview: {opacity: 0},
  // The preview takes the touches that focus and zoom.
  overlay: {flex: 1, zIndex: 0, pointerEvents: 'box-none'},
});

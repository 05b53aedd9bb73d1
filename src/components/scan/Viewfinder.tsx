import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CameraState} from '../../services/camera/camera';
import {GUTTER, spacing} from '../../styles/layout';
import {FramingGuide} from './FramingGuide';
import type {ScanState} from './scanState';
import {ScanStatus} from './ScanStatus';
import {ShutterButton} from './ShutterButton';
import {ViewfinderButton} from './ViewfinderButton';

export interface ViewfinderProps {
  scan: ScanState;
  cameraState: CameraState;
  isTorchOn: boolean;
  onToggleTorch(): void;
  onCapturePhoto(): void;
  onPickPhoto(): void;
}

/** The guide and the controls that lie over the camera preview. */
export function Viewfinder({
  scan,
  cameraState,
  isTorchOn,
  onToggleTorch,
  onCapturePhoto,
  onPickPhoto,
}: ViewfinderProps): ReactElement {
  const isIdle = scan.status === 'idle';
  const canCapture = isIdle && cameraState.status === 'running';
  return (
    <>
      <FramingGuide scan={scan} />
      <View style={styles.status}>
        <ScanStatus scan={scan} />
      </View>
      <View style={styles.controls}>
        <ViewfinderButton
          icon="image"
          label="Choose a photo"
          isDisabled={!isIdle}
          onPress={onPickPhoto}
        />
        <ShutterButton isDisabled={!canCapture} onPress={onCapturePhoto} />
        <ViewfinderButton
          icon={isTorchOn ? 'zap' : 'zap-off'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          isHighlighted={isTorchOn}
          isDisabled={!canCapture || !cameraState.hasTorch}
          onPress={onToggleTorch}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: 'center',
    // The height of a one-line notice, so that the guide keeps its size.
    minHeight: 76,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.lg,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2 * GUTTER,
    paddingBottom: spacing.sm,
  },
});

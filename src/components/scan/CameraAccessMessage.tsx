import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {CameraPermissionStatus} from '../../services/camera/cameraPermission';
import {GUTTER, spacing} from '../../styles/layout';
import {Button} from '../ui/Button';
import type {IconName} from '../ui/Icon';
import {IconCircle} from '../ui/IconCircle';
import {Text} from '../ui/Text';
import {GuideCorners} from './GuideCorners';
import {ReceiptIllustration} from './ReceiptIllustration';
import {ScanFailureNotice} from './ScanFailureNotice';
import type {ScanFailure} from './scanState';

export type CameraAccess = CameraPermissionStatus | 'unavailable';
type MissingCameraAccess = Exclude<CameraAccess, 'authorized'>;

const EXPLANATIONS: Record<
  MissingCameraAccess,
  {icon?: IconName; title: string; message: string}
> = {
  notDetermined: {
    title: 'Skip the typing',
    message:
      'Point the camera at a receipt and Greenby finds the total. The photo is deleted as soon as it’s read.',
  },
  denied: {
    icon: 'camera-off',
    title: 'Camera access is off',
    message:
      'To photograph receipts, turn on Camera for Greenby in Settings. A photo from your library works without it.',
  },
  restricted: {
    icon: 'lock',
    title: 'The camera is restricted',
    message:
      'Screen Time or a work profile blocks the camera on this iPhone. A photo from your library works without it.',
  },
  unavailable: {
    icon: 'camera-off',
    title: 'No camera available',
    message:
      'Greenby couldn’t start a camera on this device. A photo from your library works without it.',
  },
};

interface CameraAccessMessageProps {
  cameraAccess: MissingCameraAccess;
  failure?: ScanFailure;
  onRequestPermission(): void;
  onOpenSettings(): void;
  onPickPhoto(): void;
  onTypeAmount(): void;
}

/** Replaces the viewfinder, and offers every other way to enter the amount. */
export function CameraAccessMessage({
  cameraAccess,
  failure,
  onRequestPermission,
  onOpenSettings,
  onPickPhoto,
  onTypeAmount,
}: CameraAccessMessageProps): ReactElement {
  const {icon, title, message} = EXPLANATIONS[cameraAccess];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      contentContainerStyle={styles.content}>
      <View style={styles.explanation}>
        <View aria-hidden style={styles.illustration}>
          <ReceiptIllustration width={92} />
          <GuideCorners color={icon ? 'border' : 'accent'} />
          {icon && (
            <View style={styles.badge}>
              <IconCircle icon={icon} tone="badge" size={48} />
            </View>
          )}
        </View>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {failure && <ScanFailureNotice failure={failure} />}
      {cameraAccess === 'notDetermined' && (
        <Button
          label="Use the camera"
          icon="camera"
          onPress={onRequestPermission}
        />
      )}
      {(cameraAccess === 'denied' || cameraAccess === 'restricted') && (
        <Button
          label="Open Settings"
          icon="settings"
          onPress={onOpenSettings}
        />
      )}
      <Button
        label="Choose a photo"
        icon="image"
        variant={cameraAccess === 'unavailable' ? 'primary' : 'secondary'}
        onPress={onPickPhoto}
      />
      <Button label="Type the amount" variant="text" onPress={onTypeAmount} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: GUTTER},
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  illustration: {
    marginBottom: spacing.xxl,
    paddingHorizontal: 36,
    paddingVertical: spacing.xxl,
  },
  badge: {position: 'absolute', right: -spacing.lg, bottom: -spacing.lg},
});

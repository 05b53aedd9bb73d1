import {type ComponentType, useEffect, useImperativeHandle} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CameraProps} from '../../src/services/camera/camera';
import type {Faults} from './faults';
import {ReceiptScene} from './ReceiptScene';
import {waitForDelay} from './waitForDelay';

const CAPTURE_DELAY_MS = 100;

/** Its label tells tests what a user would see: whether it and its torch are on. */
export function createFakeCamera(
  faults: Faults,
  createImageFile: () => string,
): ComponentType<CameraProps> {
  async function capturePhoto() {
    await waitForDelay(CAPTURE_DELAY_MS);
    if (faults.has('captureFailed')) {
      throw new Error('capturePhoto failed: fault captureFailed is set');
    }
    return createImageFile();
  }

  return function FakeCamera({ref, isActive, isTorchOn, onStateChange}) {
    useImperativeHandle(ref, () => ({capturePhoto}));

    useEffect(() => {
      if (faults.has('noCamera')) {
        onStateChange({status: 'unavailable'});
      } else if (isActive) {
        onStateChange({status: 'running', hasTorch: true});
      } else {
        onStateChange({status: 'stopped'});
      }
    }, [isActive, onStateChange]);

    return (
      <View
        accessible
        role="img"
        aria-label={`Camera ${isActive ? 'on' : 'off'}, torch ${isTorchOn ? 'on' : 'off'}`}
        style={StyleSheet.absoluteFill}>
        <ReceiptScene isTorchOn={isTorchOn} />
      </View>
    );
  };
}

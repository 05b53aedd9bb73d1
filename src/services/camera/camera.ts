import type {Ref} from 'react';

export type CameraState =
  | {status: 'stopped'}
  | {status: 'running'; hasTorch: boolean}
  /** The device has no back camera, or its session failed. */
  | {status: 'unavailable'};

export interface CameraHandle {
  /** Resolves with the path of a temporary image, which the caller deletes. */
  capturePhoto(): Promise<string>;
}

/** A live preview of the back camera that fills its parent. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Must keep its identity between renders. */
  onStateChange(state: CameraState): void;
}

export type HapticIntent =
  'press' | 'selection' | 'saved' | 'turnedGreen' | 'failure';

export interface Haptics {
  playHaptic(intent: HapticIntent): void;
}

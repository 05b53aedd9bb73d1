import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticIntent, Haptics} from './haptics';

const FEEDBACK_TYPES: Record<HapticIntent, HapticFeedbackTypes> = {
  press: HapticFeedbackTypes.impactLight,
  selection: HapticFeedbackTypes.selection,
  saved: HapticFeedbackTypes.impactMedium,
  turnedGreen: HapticFeedbackTypes.notificationSuccess,
  failure: HapticFeedbackTypes.notificationError,
};

export const iosHaptics: Haptics = {
  playHaptic: intent => trigger(FEEDBACK_TYPES[intent]),
};

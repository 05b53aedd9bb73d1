import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Queues message, so that it does not cut off a dialog's title or another message. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
}

/** Has VoiceOver read message when it appears, since iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      announceMessage(message);
    }
  }, [message]);
}

import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver read message when it appears, since iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      // Queued, so that it does not cut off a dialog's title or another message.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}

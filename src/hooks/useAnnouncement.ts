import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver read message when it appears, since iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

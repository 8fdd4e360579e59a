import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a new message aloud. A browser does so for `role="alert"`, but VoiceOver and TalkBack don't. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Message } from '@/services/types';

function announceText(text: string): void {
  // VoiceOver drops an announcement that is not queued behind what it is already saying.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}

/** Has the screen reader speak `text` whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}

/** Has the screen reader speak the title and the body of `message`. */
export function useMessageAnnouncement(message: Message | null): void {
  useAnnouncement(message && `${message.title}. ${message.body}`);
}

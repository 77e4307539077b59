import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak `message`. Only browsers do so for `role="alert"`. */
export function useAnnouncement(message: string): void {
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}

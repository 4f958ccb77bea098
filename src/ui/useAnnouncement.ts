import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tracking hints can change several times a second, and each would interrupt the previous one. */
const DEBOUNCE_MS = 500;

/** Makes a screen reader speak `text` once it has stopped changing. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text === undefined) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}

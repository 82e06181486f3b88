import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
    AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` to the screen reader each time that it changes. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) announceMessage(message);
    }, [message]);
}

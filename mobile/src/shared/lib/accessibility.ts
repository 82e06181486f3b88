import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
    AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` to the screen reader each time that it changes. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) announceMessage(message);
    }, [message]);
}

/** Props for a group that contains text. TalkBack can read a group's label in place of that text, so Android gets none. */
export function getGroupProps(label: string) {
    return { role: 'group', 'aria-label': Platform.OS === 'android' ? undefined : label } as const;
}

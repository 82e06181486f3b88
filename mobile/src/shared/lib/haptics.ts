import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Haptics are never awaited, and a device without a haptic engine is not an error.
function ignoreError(): void {}

export function triggerSelectionHaptic(): void {
    selectionAsync().catch(ignoreError);
}

export function triggerSuccessHaptic(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}

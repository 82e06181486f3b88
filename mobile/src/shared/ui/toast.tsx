import { useIsFocused } from '@react-navigation/native';
import { announceMessage } from '@shared/lib/accessibility';
import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 4000;

interface ToastContent {
    message: string;
    tone: 'success' | 'danger';
}

const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** Shows and announces `message` on the focused screen. It persists across a navigation. */
export function showToast(message: string, tone: ToastContent['tone'] = 'success'): void {
    useToastStore.setState({ toast: { message, tone } });
    announceMessage(message);
}

function hideToast(): void {
    useToastStore.setState({ toast: null });
}

/** Expires each toast. Called once, at the root. */
export function useToastTimeout(): void {
    const toast = useToastStore(state => state.toast);
    useEffect(() => {
        if (!toast) return;
        const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast]);
}

/** Draws the current toast directly above its parent. */
export function ToastOutlet() {
    const toast = useToastStore(state => state.toast);
    const isFocused = useIsFocused();
    if (!toast || !isFocused) return null;
    return (
        <View className="pointer-events-none absolute inset-x-4 bottom-full pb-3">
            <FadeIn key={toast.message}>
                <View
                    role="status"
                    className="min-h-12 max-w-full flex-row items-center gap-2.5 self-center rounded-card border-2 border-background bg-foreground px-5 py-3"
                >
                    <Icon name={toast.tone === 'success' ? 'check' : 'alert-circle'} size={18} tone="inverse" />
                    <Text variant="label" tone="inverse" className="shrink">
                        {toast.message}
                    </Text>
                </View>
            </FadeIn>
        </View>
    );
}

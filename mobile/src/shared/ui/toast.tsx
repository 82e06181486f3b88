import { useIsFocused } from '@react-navigation/native';
import { TYPE_SCALE } from '@shared/constants/type-scale';
import { announceMessage } from '@shared/lib/accessibility';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import { Banner } from './banner';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 4000;
/** The header's buttons and gutters, and the toast's own icon and padding. */
const HEADER_RESERVED_WIDTH = 186;
/** Slightly above the font's mean, at font scale 1. */
const CHARACTER_WIDTH = 7;

const ICONS = { success: 'check', danger: 'alert-circle' } as const;

interface ToastContent {
    message: string;
    tone: keyof typeof ICONS;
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

/**
 * The toast of the focused screen, if it belongs at `placement`. One that fits on one line of the header replaces
 * its title. Any other gets a row of its own under the body, so neither moves or overlaps the content.
 */
export function useToast(placement: 'header' | 'bottom', hasTitle: boolean): ToastContent | null {
    const toast = useToastStore(state => state.toast);
    const isFocused = useIsFocused();
    const { width, fontScale } = useWindowDimensions();
    if (!toast || !isFocused) return null;
    const textWidth = toast.message.length * CHARACTER_WIDTH * Math.min(fontScale, TYPE_SCALE.indicator.maxScale);
    const fitsHeader = hasTitle && textWidth <= width - HEADER_RESERVED_WIDTH;
    return fitsHeader === (placement === 'header') ? toast : null;
}

export function HeaderToast({ message, tone }: ToastContent) {
    return (
        <FadeIn key={message}>
            <View
                role="status"
                className="min-h-8 max-w-full flex-row items-center gap-1.5 self-center rounded-card bg-foreground px-3.5"
            >
                <Icon name={ICONS[tone]} size={16} tone="inverse" />
                <Text variant="indicator" tone="inverse" className="shrink">
                    {message}
                </Text>
            </View>
        </FadeIn>
    );
}

export function BottomToast({ hasTitle }: { hasTitle: boolean }) {
    const toast = useToast('bottom', hasTitle);
    if (!toast) return null;
    return (
        <View role="status" className="bg-background px-4 py-2">
            <FadeIn key={toast.message}>
                <Banner tone={toast.tone} icon={ICONS[toast.tone]} title={toast.message} />
            </FadeIn>
        </View>
    );
}

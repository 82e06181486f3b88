import { useIsFocused } from '@react-navigation/native';
import { TYPE_SCALE } from '@shared/constants/type-scale';
import { announceMessage } from '@shared/lib/accessibility';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 4000;
/** The header's buttons and gutters, and the toast's own icon and padding. */
const HEADER_RESERVED_WIDTH = 186;
const HEADER_TEXT_HEIGHT = 36;
/** At font scale 1. It exceeds the font's mean, which allows for wrapping at word boundaries. */
const CHARACTER_WIDTH = 8;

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

function estimateHeaderTextHeight(message: string, width: number, fontScale: number): number {
    const { lineHeight, maxScale } = TYPE_SCALE.indicator;
    const scale = Math.min(fontScale, maxScale);
    const lineCount = Math.ceil((message.length * CHARACTER_WIDTH * scale) / (width - HEADER_RESERVED_WIDTH));
    return lineCount * lineHeight * scale;
}

/**
 * The toast of the focused screen, if it belongs at `placement`. One that fits the header replaces its title.
 * Any other gets a row of its own under the body, so neither moves or overlaps the content.
 */
export function useToast(placement: 'header' | 'bottom', hasTitle: boolean): ToastContent | null {
    const toast = useToastStore(state => state.toast);
    const isFocused = useIsFocused();
    const { width, fontScale } = useWindowDimensions();
    if (!toast || !isFocused) return null;
    const fitsHeader = hasTitle && estimateHeaderTextHeight(toast.message, width, fontScale) <= HEADER_TEXT_HEIGHT;
    return fitsHeader === (placement === 'header') ? toast : null;
}

export function Toast({ message, tone, isCompact = false }: ToastContent & { isCompact?: boolean }) {
    return (
        <FadeIn key={message}>
            <View
                role="status"
                className={mergeClassNames(
                    'max-w-full flex-row items-center self-center rounded-card bg-foreground',
                    isCompact ? 'min-h-9 gap-1.5 px-3.5' : 'min-h-12 gap-2.5 px-5 py-3'
                )}
            >
                <Icon name={tone === 'success' ? 'check' : 'alert-circle'} size={isCompact ? 16 : 18} tone="inverse" />
                <Text variant={isCompact ? 'indicator' : 'label'} tone="inverse" className="shrink">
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
        <View className="bg-background px-4 py-2">
            <Toast {...toast} />
        </View>
    );
}

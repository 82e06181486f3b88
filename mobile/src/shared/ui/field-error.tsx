import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useAnnouncement } from '@shared/lib/accessibility';
import { use, useEffect, useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { ScrollToErrorContext, useSubmitStore } from './error-scrolling';
import { Icon } from './icon';
import { Text } from './text';

/** Is announced and scrolled into view when it appears, and scrolled into view again on each submit. */
export function FieldError({ message }: { message: string | undefined }) {
    const isLargeText = useIsLargeText();
    const viewRef = useRef<ComponentRef<typeof View>>(null);
    const scrollToError = use(ScrollToErrorContext);
    const submitCount = useSubmitStore(state => (message ? state.submitCount : null));
    useAnnouncement(message);
    useEffect(() => {
        if (message) scrollToError(viewRef);
    }, [message, submitCount, scrollToError]);

    if (!message) return null;
    return (
        <View ref={viewRef} className="flex-row gap-1.5 px-4.5">
            <View className={isLargeText ? 'pt-2' : 'pt-0.5'}>
                <Icon name="alert-circle" size={15} tone="danger" />
            </View>
            <Text role="alert" variant="caption" tone="danger" className="flex-1">
                {message}
            </Text>
        </View>
    );
}

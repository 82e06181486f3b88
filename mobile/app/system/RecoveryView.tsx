import { CrisisLineList } from '@features/support/CrisisLineList';
import { EmptyState } from '@shared/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The view for an app-level error. It needs no navigator, and lists the crisis lines. */
export function RecoveryView({ title, message, children }: { title: string; message: string; children: ReactNode }) {
    const insets = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <ScrollView tabIndex={0} contentContainerClassName="grow px-4 pb-6">
                <EmptyState illustration="error" title={title} message={message}>
                    {children}
                </EmptyState>
                <CrisisLineList />
            </ScrollView>
        </View>
    );
}

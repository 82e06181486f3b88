import { useTheme } from '@shared/hooks/theme/use-theme';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

/** Returns a pull-to-refresh control that spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
    const { colours } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (!onRefresh) return undefined;

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            await onRefresh?.();
        } finally {
            setIsRefreshing(false);
        }
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colours.mutedForeground}
            colors={[colours.foreground]}
            progressBackgroundColor={colours.card}
        />
    );
}

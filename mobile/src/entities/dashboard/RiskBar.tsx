import { View } from 'react-native';

interface RiskBarProps {
    redCount: number;
    amberCount: number;
    /** The risk count at which the bar has its full width. */
    maximumCount?: number;
}

export function RiskBar({ redCount, amberCount, maximumCount = redCount + amberCount }: RiskBarProps) {
    if (maximumCount === 0) return <View className="h-1.5 rounded-full bg-muted" />;
    return (
        <View className="h-1.5 flex-row gap-0.5">
            {redCount > 0 && <View className="min-w-1.5 rounded-full bg-chart-red" style={{ flex: redCount }} />}
            {amberCount > 0 && <View className="min-w-1.5 rounded-full bg-chart-amber" style={{ flex: amberCount }} />}
            <View style={{ flex: maximumCount - redCount - amberCount }} />
        </View>
    );
}

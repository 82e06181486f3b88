import { ProgressBar, Text } from '@shared/ui';
import { View } from 'react-native';

interface FunnelBarProps {
    title: string;
    value: string;
    /** From 0 to 1. */
    share: number;
}

export function FunnelBar({ title, value, share }: FunnelBarProps) {
    return (
        <View className="gap-1.5">
            <View className="flex-row items-end gap-3">
                <Text variant="strong" className="flex-1">
                    {title}
                </Text>
                <Text variant="title">{value}</Text>
            </View>
            <View aria-hidden>
                <ProgressBar progress={share} label={title} />
            </View>
        </View>
    );
}

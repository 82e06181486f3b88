import { Card, Icon, Text } from '@shared/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SummaryCardProps {
    title: string;
    caption: string;
    badges?: ReactNode;
    /** The text of `badges`, for the accessible name. */
    badgeLabels?: string[];
    onPress: () => void;
}

export function SummaryCard({ title, caption, badges, badgeLabels = [], onPress }: SummaryCardProps) {
    return (
        <Card label={[title, caption, ...badgeLabels].join(' ')} onPress={onPress} className="flex-row items-center">
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
                <View className="shrink">
                    <Text variant="title">{title}</Text>
                    <Text variant="caption" tone="muted">
                        {caption}
                    </Text>
                </View>
                {badges ? <View className="shrink flex-row flex-wrap gap-2">{badges}</View> : null}
            </View>
            <Icon name="chevron-right" tone="muted" />
        </Card>
    );
}

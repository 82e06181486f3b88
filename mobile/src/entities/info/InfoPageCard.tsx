import type { InfoPage } from '@nookwell/contract';
import { getMarkdownExcerpt } from '@shared/lib/get-markdown-excerpt';
import { Card, Icon, Text } from '@shared/ui';
import { useMemo } from 'react';
import { View } from 'react-native';

export function InfoPageCard({ page: { title, markdown }, onPress }: { page: InfoPage; onPress: () => void }) {
    const excerpt = useMemo(() => getMarkdownExcerpt(markdown), [markdown]);
    return (
        <Card label={`${title} ${excerpt}`.trim()} onPress={onPress} className="flex-row items-center gap-3">
            <View className="flex-1 gap-1">
                <Text variant="title">{title}</Text>
                {excerpt !== '' && (
                    <Text variant="caption" tone="muted" numberOfLines={2}>
                        {excerpt}
                    </Text>
                )}
            </View>
            <Icon name="chevron-right" tone="muted" />
        </Card>
    );
}

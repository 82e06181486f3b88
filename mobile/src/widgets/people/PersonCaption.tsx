import { usePerson } from '@shared/hooks/people/use-people';
import { Avatar, Text } from '@shared/ui';
import { View } from 'react-native';

export function PersonCaption({ userId }: { userId: string }) {
    const name = usePerson(userId).data?.displayName;
    return (
        <View className="min-h-8 flex-row items-center justify-center gap-2">
            {name && <Avatar name={name} size={32} />}
            <Text variant="strong" numberOfLines={2} className="shrink">
                {name}
            </Text>
        </View>
    );
}

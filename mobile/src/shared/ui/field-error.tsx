import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useAnnouncement } from '@shared/lib/accessibility';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }) {
    const isLargeText = useIsLargeText();
    useAnnouncement(message);
    if (!message) return null;
    return (
        <View className="flex-row gap-1.5 px-4.5">
            <View className={isLargeText ? 'pt-2' : 'pt-0.5'}>
                <Icon name="alert-circle" size={15} tone="danger" />
            </View>
            <Text role="alert" variant="caption" tone="danger" className="flex-1">
                {message}
            </Text>
        </View>
    );
}

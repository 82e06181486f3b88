import { View } from 'react-native';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

interface SectionHeadingProps {
    title: string;
    action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
    return (
        <View className="mt-3 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="title" role="heading" className="shrink">
                {title}
            </Text>
            {action && (
                <SpringPressable
                    label={action.label}
                    onPress={action.onPress}
                    containerClassName="-my-2.5"
                    className="min-h-11 min-w-11 justify-center"
                >
                    <Text variant="label" tone="accent">
                        {action.label}
                    </Text>
                </SpringPressable>
            )}
        </View>
    );
}

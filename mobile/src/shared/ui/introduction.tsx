import { View } from 'react-native';
import { Illustration, type IllustrationName } from './illustrations';
import { Text } from './text';

interface IntroductionProps {
    title: string;
    message: string;
    illustration?: IllustrationName;
}

/** The heading and lead paragraph at the top of a screen's body. */
export function Introduction({ title, message, illustration }: IntroductionProps) {
    return (
        <View className="gap-2 pb-3 pt-1">
            {illustration && (
                <View className="pb-3">
                    <Illustration name={illustration} height={136} />
                </View>
            )}
            <Text variant="heading">{title}</Text>
            <Text tone="muted">{message}</Text>
        </View>
    );
}

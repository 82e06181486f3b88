import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';
import { Text } from './text';

const CLASS_NAME = 'min-h-11 flex-row items-center justify-center gap-2 px-2';

interface HintProps {
    text: string;
    icon?: IconName;
    onPress?: () => void;
}

/** A centred line of muted text, such as who can read a form. */
export function Hint({ text, icon = 'lock', onPress }: HintProps) {
    const content = (
        <>
            <Icon name={icon} size={15} tone="muted" />
            <Text variant="caption" tone="muted" className="shrink">
                {text}
            </Text>
            {onPress && <Icon name="chevron-right" size={15} tone="muted" />}
        </>
    );
    if (!onPress) return <View className={CLASS_NAME}>{content}</View>;
    return (
        <SpringPressable label={text} onPress={onPress} className={CLASS_NAME}>
            {content}
        </SpringPressable>
    );
}

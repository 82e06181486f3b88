import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { SpringPressable, Text, type TextTone } from '@shared/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const CLASS_NAME = 'flex-row items-center gap-3 px-4.5 py-3.5';

interface AnswerRowProps {
    questionText: string;
    answerText: string;
    answerTone?: TextTone;
    /** Shown beside the answer. */
    badge?: ReactNode;
    /** Shown below the answer. */
    note?: string;
    trailing?: ReactNode;
    onPress?: () => void;
}

/** Renders `questionText` as a caption above `answerText`. */
export function AnswerRow({ questionText, answerText, answerTone, badge, note, trailing, onPress }: AnswerRowProps) {
    const isLargeText = useIsLargeText();
    const content = (
        <>
            <View className="flex-1 gap-1">
                <Text variant="caption" tone="muted">
                    {questionText}
                </Text>
                <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
                    <Text
                        variant="strong"
                        tone={answerTone}
                        className={isLargeText ? 'basis-full' : 'shrink grow basis-[8rem]'}
                    >
                        {answerText}
                    </Text>
                    {badge}
                </View>
                {note ? (
                    <Text variant="caption" tone="warning">
                        {note}
                    </Text>
                ) : null}
            </View>
            {trailing}
        </>
    );
    if (!onPress) {
        return (
            <View accessible className={CLASS_NAME}>
                {content}
            </View>
        );
    }
    return (
        <SpringPressable
            label={[questionText, answerText, note].filter(Boolean).join(' ')}
            onPress={onPress}
            className={CLASS_NAME}
        >
            {content}
        </SpringPressable>
    );
}

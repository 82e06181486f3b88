import { findDrawingName } from '@nookwell/contract';
import { useIsShortWindow } from '@shared/hooks/theme/use-is-short-window';
import { getDisplayedOption, type QuestionStep } from '@shared/lib/assessment/question-steps';
import { SpringPressable, Text } from '@shared/ui';
import { getSectionIllustration, Illustration } from '@shared/ui/illustrations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/**
 * An answer to confirm, always in full. While it is unchanged, its heading is the option's `riskTitle`, as on
 * My Workplace; otherwise, or without one, it is the question.
 */
export function EarlierAnswerRow({ step, onPress }: { step: QuestionStep; onPress: () => void }) {
    const { t } = useTranslation('assessment');
    const isShortWindow = useIsShortWindow();
    const { question, earlierOption, changeReason } = step;
    const option = getDisplayedOption(step);
    const isChanged = option?.id !== earlierOption?.id;
    const heading = (!isChanged && option?.riskTitle) || question.text;
    const answerText = option?.label ?? t(`review.status.${changeReason ?? 'skipped'}`);
    const note = isChanged && t('earlier.previousAnswer', { label: earlierOption?.label });
    const drawingName = findDrawingName(question.drawing) ?? getSectionIllustration(question.section);

    return (
        <SpringPressable
            label={[heading, answerText, note].filter(Boolean).join(' ')}
            onPress={onPress}
            className="min-h-14 flex-row items-center gap-3 px-3 py-2"
        >
            {!isShortWindow && (
                <View className="h-[52px] w-[72px] items-center justify-center overflow-hidden rounded-[14px] bg-background">
                    <View className="w-[78px]">
                        <Illustration name={drawingName} height={44} />
                    </View>
                </View>
            )}
            <View className={isShortWindow ? 'flex-1 px-1.5' : 'flex-1'}>
                <Text variant="label">{heading}</Text>
                <Text variant="caption" tone={changeReason ? 'warning' : 'muted'}>
                    {answerText}
                </Text>
                {note && (
                    <Text variant="caption" tone="warning">
                        {note}
                    </Text>
                )}
            </View>
        </SpringPressable>
    );
}

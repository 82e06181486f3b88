import { findDrawingName } from '@nookwell/contract';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { useIsShortWindow } from '@shared/hooks/theme/use-is-short-window';
import { Badge, Choice, ChoiceGroup, Text } from '@shared/ui';
import { getSectionIllustration, Illustration } from '@shared/ui/illustrations';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface QuestionViewProps {
    question: {
        section: string;
        drawing?: string | null;
        text: string;
        required: boolean;
        options: readonly { id: string; label: string }[];
    };
    selectedOptionId: string | null | undefined;
    onSelect: (optionId: string) => void;
    headingRef?: ComponentProps<typeof Text>['ref'];
}

/** Renders `question` without the risk colours of its options. */
export const QuestionView = memo(function QuestionView({
    question,
    selectedOptionId,
    onSelect,
    headingRef,
}: QuestionViewProps) {
    const { t } = useTranslation('assessment');
    const isShortWindow = useIsShortWindow();
    const isLargeText = useIsLargeText();
    // The drawing shrinks, and large text omits it, so that the options stay in the viewport.
    const isCompact = isShortWindow || question.options.length > 4;
    const drawingName = findDrawingName(question.drawing) ?? getSectionIllustration(question.section);

    return (
        <View className="gap-4">
            {!isLargeText && <Illustration name={drawingName} height={isCompact ? 110 : 170} />}
            <View className="gap-2">
                {!question.required && <Badge label={t('flow.optional')} />}
                <Text ref={headingRef} variant="subheading">
                    {question.text}
                </Text>
            </View>
            <ChoiceGroup label={question.text}>
                {question.options.map(({ id, label }) => (
                    <Choice key={id} label={label} isSelected={id === selectedOptionId} onPress={() => onSelect(id)} />
                ))}
            </ChoiceGroup>
        </View>
    );
});

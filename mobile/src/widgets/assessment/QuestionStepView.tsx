import { QuestionView } from '@entities/assessment/QuestionView';
import { useInitialFocus } from '@shared/hooks/use-initial-focus';
import type { QuestionStep } from '@shared/lib/assessment/question-steps';
import { Banner, Button, FadeIn, Hint } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

interface QuestionStepViewProps {
    step: QuestionStep;
    notices: ReactNode;
    /** `null` clears the answer. */
    onAnswer: (optionId: string | null) => void;
}

/** Mounted once per question, which resets the scroll position and moves the screen reader's focus. */
export function QuestionStepView({
    step: { question, option, changeReason },
    notices,
    onAnswer,
}: QuestionStepViewProps) {
    const { t } = useTranslation('assessment');
    const headingRef = useInitialFocus();

    // The notice stays after an answer, so that the options do not shift during a press.
    const [noticeReason, setNoticeReason] = useState(changeReason);
    if (changeReason && !noticeReason) setNoticeReason(changeReason);

    return (
        <ScrollView tabIndex={0}>
            <FadeIn>
                <View className="gap-3 px-4 pb-6 pt-1">
                    {notices}
                    {noticeReason && <Banner isAlert icon="info" title={t(`flow.changeReason.${noticeReason}`)} />}
                    <QuestionView
                        question={question}
                        selectedOptionId={option?.id}
                        onSelect={onAnswer}
                        headingRef={headingRef}
                    />
                    {option && !question.required && (
                        <Button
                            size="small"
                            variant="ghost"
                            label={t('flow.clearAnswer')}
                            onPress={() => onAnswer(null)}
                        />
                    )}
                    {question.isConfidential && <Hint text={t('flow.confidential')} />}
                </View>
            </FadeIn>
        </ScrollView>
    );
}

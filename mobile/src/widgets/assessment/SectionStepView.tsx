import { QuestionView } from '@entities/assessment/QuestionView';
import type { Question } from '@nookwell/contract';
import { useInitialFocus } from '@shared/hooks/use-initial-focus';
import { getDisplayedOption, type QuestionStep } from '@shared/lib/assessment/question-steps';
import { Button, RowGroup, Sheet, Text } from '@shared/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EarlierAnswerRow } from './EarlierAnswerRow';

const CONTENT_STYLE = { flexGrow: 1 };

interface SectionStepViewProps {
    steps: readonly QuestionStep[];
    notices: ReactNode;
    /** They follow the last answer, so that the user has passed every answer when they confirm. */
    buttons: ReactNode;
    /** A null `optionId` clears the answer. */
    onAnswer: (question: Question, optionId: string | null) => void;
}

/** The earlier answers of one section, to confirm together or to change one by one. */
export function SectionStepView({ steps, notices, buttons, onAnswer }: SectionStepViewProps) {
    const { t } = useTranslation('assessment');
    const headingRef = useInitialFocus();
    const [editedQuestionId, setEditedQuestionId] = useState<string | null>(null);
    const editedStep = steps.find(({ question }) => question.id === editedQuestionId);

    function changeAnswer(question: Question, optionId: string | null) {
        onAnswer(question, optionId);
        setEditedQuestionId(null);
    }

    return (
        <>
            <ScrollView tabIndex={0} contentContainerStyle={CONTENT_STYLE}>
                <View className="grow gap-3 px-4 pb-3 pt-1">
                    {notices}
                    <View className="gap-1">
                        <Text ref={headingRef} variant="subheading">
                            {t('earlier.title')}
                        </Text>
                        <Text tone="muted">{t('earlier.message')}</Text>
                    </View>
                    <RowGroup>
                        {steps.map(step => (
                            <EarlierAnswerRow
                                key={step.question.id}
                                step={step}
                                onPress={() => setEditedQuestionId(step.question.id)}
                            />
                        ))}
                    </RowGroup>
                    <View className="grow justify-end">{buttons}</View>
                </View>
            </ScrollView>
            {editedStep && (
                <Sheet isOpen title={t('earlier.change')} onClose={() => setEditedQuestionId(null)}>
                    <QuestionView
                        question={editedStep.question}
                        selectedOptionId={getDisplayedOption(editedStep)?.id}
                        onSelect={optionId => changeAnswer(editedStep.question, optionId)}
                    />
                    {!editedStep.question.required && !editedStep.isSkipped && (
                        <Button
                            size="small"
                            variant="ghost"
                            label={t('flow.clearAnswer')}
                            onPress={() => changeAnswer(editedStep.question, null)}
                        />
                    )}
                </Sheet>
            )}
        </>
    );
}

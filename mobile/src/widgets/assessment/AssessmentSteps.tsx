import { RestartBanner } from '@features/assessment/RestartBanner';
import { UnsubmittedChangesBanner } from '@features/assessment/UnsubmittedChangesBanner';
import { canSubmitAssessment, type Question } from '@nookwell/contract';
import { useDraftEditor } from '@shared/hooks/assessment/use-draft-editor';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useStepNavigation } from '@shared/hooks/assessment/use-step-navigation';
import { countRetiredAnswers, createQuestionSteps, type QuestionStep } from '@shared/lib/assessment/question-steps';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { Button, IconButton, Screen, showToast } from '@shared/ui';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FlowProgress } from './FlowProgress';
import { QuestionStepView } from './QuestionStepView';
import { ReviewStepView } from './ReviewStepView';
import { SubmitFooter } from './SubmitFooter';

const OLD_DRAFT_DAY_COUNT = 7;

interface AssessmentStepsProps {
    questions: readonly Question[];
    onSubmitted: () => void;
}

export function AssessmentSteps({ questions, onSubmitted }: AssessmentStepsProps) {
    const { t } = useTranslation(['assessment', 'common']);
    const getSectionName = useSectionName();
    const editor = useDraftEditor(questions);
    const { draft, latest } = editor;
    const answers = draft?.answers ?? [];
    const steps = createQuestionSteps(questions, draft);
    const { index, isReviewNext, goToPreviousStep, goToNextStep, jumpToIndex, lockCurrentStep } =
        useStepNavigation(steps);
    const [openingIndex] = useState(index);
    const step = steps[index];
    const stepCount = steps.length;
    const answeredCount = steps.filter(({ option }) => option).length;
    const canSubmit = canSubmitAssessment(questions, answers);
    // Skipped questions count as progress, except on a review that still needs answers.
    const completedCount = step || canSubmit ? Math.max(index, answeredCount) : answeredCount;

    // A stable callback prevents a re-render of the memoised `QuestionView` on each change of the save status.
    const handleAnswer = useLatestCallback((optionId: string | null) => {
        if (!step) return;
        lockCurrentStep();
        editor.setAnswer(step.question, optionId);
    });

    function leaveStep({ question, option, changeReason, isSkipped }: QuestionStep) {
        if (!question.required && !option && !isSkipped) {
            const hasOutdatedAnswer = changeReason === 'reworded' || changeReason === 'changed';
            if (hasOutdatedAnswer) editor.setAnswer(question, null);
            else editor.skipQuestion(question.id);
        }
        goToNextStep();
    }

    function restartDraft() {
        if (editor.isSubmitting) return;
        editor.restartDraft();
        jumpToIndex(0);
    }

    function submitAnswers() {
        lockCurrentStep();
        editor.submitAnswers();
    }

    function openStep(stepIndex: number) {
        if (!editor.isSubmitting) jumpToIndex(stepIndex);
    }

    const handleSubmitted = useEffectEvent(() => {
        triggerSuccessHaptic();
        showToast(t('review.submitted'));
        onSubmitted();
    });
    useEffect(() => {
        if (editor.isSubmitted) handleSubmitted();
    }, [editor.isSubmitted]);

    const positionText = step
        ? t('flow.position', { number: index + 1, totalCount: stepCount })
        : t('review.answeredCount', { answeredCount, totalCount: stepCount });

    const isOld = draft !== null && differenceInDays(new Date(), draft.startedAt) >= OLD_DRAFT_DAY_COUNT;
    const restartBanner = draft && <RestartBanner startedAt={draft.startedAt} isOld={isOld} onRestart={restartDraft} />;
    const notices = (
        <>
            <UnsubmittedChangesBanner />
            {isOld && (!step || index === openingIndex) && restartBanner}
        </>
    );

    const footer = step ? (
        <View className="flex-row items-center justify-between gap-3">
            <IconButton
                size="large"
                icon="arrow-left"
                label={t('flow.previous')}
                disabled={index === 0}
                onPress={goToPreviousStep}
            />
            <Button
                className="shrink"
                variant={step.option ? 'primary' : 'secondary'}
                trailingIcon="arrow-right"
                label={isReviewNext ? t('flow.review') : t('common:actions.next')}
                onPress={() => leaveStep(step)}
            />
        </View>
    ) : (
        <SubmitFooter editor={editor} onSubmit={submitAnswers} canSubmit={canSubmit} onBack={goToPreviousStep} />
    );

    return (
        <Screen
            body="fixed"
            leading="close"
            title={step ? getSectionName(step.question.section) : t('flow.title')}
            action={step && { icon: 'list', label: t('flow.allQuestions'), onPress: () => jumpToIndex(stepCount) }}
            subheader={
                <FlowProgress
                    progress={completedCount / stepCount}
                    positionText={positionText}
                    saveStatus={editor.saveStatus}
                />
            }
            footer={footer}
        >
            {step ? (
                <QuestionStepView key={step.question.id} step={step} notices={notices} onAnswer={handleAnswer} />
            ) : (
                <ReviewStepView
                    steps={steps}
                    notices={notices}
                    footer={!isOld && restartBanner}
                    isOld={isOld}
                    retiredAnswerCount={countRetiredAnswers(questions, answers)}
                    submittedAnswers={latest?.answers.filter(({ questionId }) =>
                        draft?.unsubmittedQuestionIds.includes(questionId)
                    )}
                    onOpenStep={openStep}
                />
            )}
        </Screen>
    );
}

import { DraftNoteRow } from '@features/assessment/DraftNoteRow';
import { RestartBanner } from '@features/assessment/RestartBanner';
import { UnsubmittedChangesBanner } from '@features/assessment/UnsubmittedChangesBanner';
import { canSubmitAssessment, isSignalAnswer, type Question } from '@nookwell/contract';
import { useAutoAdvance } from '@shared/hooks/assessment/use-auto-advance';
import { useDraftEditor } from '@shared/hooks/assessment/use-draft-editor';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import { useStepNavigation } from '@shared/hooks/assessment/use-step-navigation';
import {
    countRetiredAnswers,
    createAnswer,
    createQuestionSteps,
    getImplicitAnswers,
} from '@shared/lib/assessment/question-steps';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { Screen, showToast } from '@shared/ui';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { FlowProgress } from './FlowProgress';
import { PageTransition } from './PageTransition';
import { QuestionStepView } from './QuestionStepView';
import { ReviewStepView } from './ReviewStepView';
import { SectionStepView } from './SectionStepView';
import { StepButtons } from './StepButtons';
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
    const steps = createQuestionSteps(questions, draft, latest?.answers);
    const { index, pageSteps, isBackward, isReviewNext, goToPreviousStep, goToNextStep, jumpToIndex, lockCurrentStep } =
        useStepNavigation(steps);
    const [openingIndex] = useState(index);
    const step = steps[index];
    const isSectionPage = step?.earlierOption !== undefined;
    const { isInputLocked, scheduleAdvance, cancelAdvance } = useAutoAdvance(step?.question.id, goToNextStep);
    const stepCount = steps.length;
    const answeredCount = steps.filter(({ option }) => option).length;
    const canSubmit = canSubmitAssessment(questions, answers);
    // Skipped questions count as progress, except on a review that still needs answers.
    const completedCount = step || canSubmit ? Math.max(index, answeredCount) : answeredCount;

    function setAnswer(question: Question, optionId: string | null) {
        lockCurrentStep();
        editor.setAnswers([createAnswer(question, optionId)]);
    }

    // A stable callback prevents a re-render of the memoised `QuestionView` on each change of the save status.
    const handleAnswer = useLatestCallback((optionId: string | null) => {
        if (!step) return;
        setAnswer(step.question, optionId);
        const option = step.question.options.find(({ id }) => id === optionId);
        // The page stays after a signal answer, because it then offers support.
        if (option && !isSignalAnswer({ ...step.question, colour: option.riskColour })) scheduleAdvance();
        else cancelAdvance();
    });

    function leavePage() {
        const implicitAnswers = pageSteps.flatMap(getImplicitAnswers);
        if (implicitAnswers.length > 0) editor.setAnswers(implicitAnswers);
        else if (step && !step.question.required && !step.option && !step.isSkipped)
            editor.skipQuestion(step.question.id);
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
        ? t(pageSteps.length > 1 ? 'earlier.position' : 'flow.position', {
              number: index + 1,
              lastNumber: index + pageSteps.length,
              totalCount: stepCount,
          })
        : t('review.answeredCount', { answeredCount, totalCount: stepCount });

    const isOld = draft !== null && differenceInDays(new Date(), draft.startedAt) >= OLD_DRAFT_DAY_COUNT;
    const restartBanner = draft && <RestartBanner startedAt={draft.startedAt} isOld={isOld} onRestart={restartDraft} />;
    const notices = (
        <>
            <UnsubmittedChangesBanner />
            {isOld && (!step || index === openingIndex) && restartBanner}
        </>
    );

    const stepButtons = (
        <StepButtons
            nextLabel={isSectionPage ? t('earlier.confirm') : t(isReviewNext ? 'flow.review' : 'common:actions.next')}
            isNextPrimary={isSectionPage || step?.option !== undefined}
            isFirstPage={index === 0}
            onBack={goToPreviousStep}
            onNext={leavePage}
        />
    );
    const footer = step ? (
        stepButtons
    ) : (
        <SubmitFooter editor={editor} onSubmit={submitAnswers} canSubmit={canSubmit} onBack={goToPreviousStep} />
    );
    const pointerEvents = isInputLocked ? 'none' : 'auto';

    function renderPage() {
        if (isSectionPage)
            return <SectionStepView steps={pageSteps} notices={notices} buttons={stepButtons} onAnswer={setAnswer} />;
        if (step) return <QuestionStepView step={step} notices={notices} onAnswer={handleAnswer} />;
        return (
            <ReviewStepView
                steps={steps}
                notices={notices}
                noteRow={
                    <DraftNoteRow
                        note={draft?.note?.text ?? ''}
                        disabled={editor.isSubmitting}
                        onSave={editor.setNote}
                    />
                }
                footer={!isOld && restartBanner}
                isOld={isOld}
                retiredAnswerCount={countRetiredAnswers(questions, answers)}
                submittedAnswers={latest?.answers.filter(({ questionId }) =>
                    draft?.unsubmittedQuestionIds.includes(questionId)
                )}
                onOpenStep={openStep}
            />
        );
    }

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
            footer={
                !isSectionPage && (
                    <View pointerEvents={pointerEvents} className="gap-2">
                        {footer}
                    </View>
                )
            }
        >
            <View pointerEvents={pointerEvents} className="flex-1 overflow-hidden">
                <PageTransition key={step?.question.id ?? 'review'} isBackward={isBackward}>
                    {renderPage()}
                </PageTransition>
            </View>
        </Screen>
    );
}

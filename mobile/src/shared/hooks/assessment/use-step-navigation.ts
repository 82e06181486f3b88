import { useFocusEffect } from '@react-navigation/native';
import {
    findNextIndex,
    findPendingIndex,
    getPageRange,
    type QuestionStep,
} from '@shared/lib/assessment/question-steps';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

interface Position {
    /** Null for the review. Unlike an index, an id stays valid when questions are added or reordered. */
    questionId: string | null;
    /** After Back, Next visits every question. Otherwise it skips those that need no answer. */
    isSequential: boolean;
    isBackward: boolean;
}

/** The current page of the flow. `index` is its first step, or `steps.length` for the review. */
export function useStepNavigation(steps: readonly QuestionStep[]) {
    // Until the user acts, the position follows the draft, which a refetch may still change.
    const [position, setPosition] = useState<Position | null>(null);

    const questionIndex = steps.findIndex(({ question }) => question.id === position?.questionId);
    const fallbackIndex = position?.questionId === null ? steps.length : findPendingIndex(steps, 0);
    const { startIndex: index, endIndex } = getPageRange(steps, questionIndex === -1 ? fallbackIndex : questionIndex);
    const isSequential = position?.isSequential ?? false;
    const nextIndex = findNextIndex(steps, index, isSequential);
    const previousQuestionId = steps[index - 1]?.question.id;

    function goToIndex(targetIndex: number, isTargetSequential = isSequential): void {
        setPosition({
            questionId: steps[targetIndex]?.question.id ?? null,
            isSequential: isTargetSequential,
            isBackward: targetIndex < index,
        });
    }

    /** Returns false on the first question, where Android back closes the flow. */
    const goToPreviousStep = useCallback(() => {
        if (previousQuestionId) setPosition({ questionId: previousQuestionId, isSequential: true, isBackward: true });
        return previousQuestionId !== undefined;
    }, [previousQuestionId]);

    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android') return undefined;
            const subscription = BackHandler.addEventListener('hardwareBackPress', goToPreviousStep);
            return () => subscription.remove();
        }, [goToPreviousStep])
    );

    return {
        index,
        pageSteps: steps.slice(index, endIndex),
        isBackward: position?.isBackward ?? false,
        isReviewNext: nextIndex === steps.length,
        goToPreviousStep,
        goToNextStep: () => goToIndex(nextIndex, isSequential && nextIndex > index),
        jumpToIndex: (targetIndex: number) => goToIndex(targetIndex, false),
        /** Keeps the flow on this step while its answer changes. */
        lockCurrentStep: () => goToIndex(index),
    };
}
